const path = require('node:path');

const APPLICATION_ID = 'app.hereabouts';
const CALENDAR_USAGE = 'Hereabouts adds the events you choose to your calendar.';

/**
 * The projects in dev/ reuse this function, so asset paths are resolved against `projectRoot`.
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createAppConfig({ projectRoot }) {
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));

  return {
    name: 'Hereabouts',
    slug: 'hereabouts',
    version: '0.1.0',
    scheme: 'hereabouts',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundImage: getAssetPath('adaptive-icon-background.png'),
      },
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it on Android 7 to 9.
      blockedPermissions: [
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      'expo-localization',
      'expo-web-browser',
      [
        'expo-calendar',
        {
          writeOnlyAccess: true,
          calendarPermission: CALENDAR_USAGE,
          writeOnlyCalendarPermission: CALENDAR_USAGE,
          remindersPermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Hereabouts uses the camera to take photos for your posts.',
          photosPermission: 'Hereabouts adds the photos you choose to your posts.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Hereabouts uses your location while it is open, to show what is near you and to place your posts.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          imageWidth: 200,
          backgroundColor: '#f8fafc',
          dark: { backgroundColor: '#0b1220' },
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
    ],
    extra: { apiBaseUrl: process.env.API_BASE_URL },
  };
};
