import { execFileSync } from 'node:child_process';

import { exitWithMessage } from './environment';
import { exportPhoneBundles, type PhoneBundle } from './phoneBundles';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e)\/|node_modules\/(maplibre-gl|react-native-web)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_CALENDAR',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  // Added by expo-dev-client, which strips it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function checkBundle({ platform, sources, byteCount }: PhoneBundle): string[] {
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  const failures = sources
    .filter((source) => DEVELOPMENT_MODULE.test(source))
    .map((source) => `${platform}: the bundle holds the development module ${source}`);
  // Shows that source paths still have the form that DEVELOPMENT_MODULE expects.
  if (!sources.includes('/src/App.tsx')) failures.push(`${platform}: /src/App.tsx is not a source`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    failures.push(`${platform}: ${byteCount} bytes exceed MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  return failures;
}

function compareLists(label: string, actual: string[], expected: string[]): string[] {
  const actualText = [...actual].sort().join(', ');
  console.log(`${label}: ${actualText || 'none'}`);
  return actualText === expected.join(', ') ? [] : [`${label}: expected [${expected.join(', ')}]`];
}

function checkPermissions(): string[] {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  const { ios, android } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) =>
      String(attributes['android:name']).replace('android.permission.', ''),
    );
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...compareLists('Android permissions', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...compareLists('iOS permissions', iosUsageKeys, EXPECTED_IOS_USAGE_KEYS),
    ...compareLists(
      'iOS background modes',
      (ios.infoPlist.UIBackgroundModes ?? []) as string[],
      [],
    ),
  ];
}

const failures = [...exportPhoneBundles().flatMap(checkBundle), ...checkPermissions()];
if (failures.length > 0) exitWithMessage(failures.join('\n'));
