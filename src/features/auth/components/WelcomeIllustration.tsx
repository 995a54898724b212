import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { AppText, Icon } from '@/components/ui';
import {
  createThemedStyles,
  iconSizes,
  radii,
  spacing,
  useAppTheme,
  type ColorToken,
} from '@/core/theme';

const APP_ICON_SIZE = 72;
const TAIL_SIZE = 10;

const MAIN_STREETS =
  'M-20 150C110 120 250 180 420 120M130-20C150 120 110 280 150 420M-20 330L420 270';
const SIDE_STREETS =
  'M-20 60L420 20M-20 240L420 200M45-20L30 420M230-20L245 420M310-20L340 420M135 95L420 75M35 195L125 190M240 250L420 232M80 140L78 320M280 30L287 150';
const PARK =
  'M252 172L316 160L321 200L254 208zM-20 255L28 250L26 310L-20 318zM155 55L224 48L226 82L156 88z';

function StreetBackdrop() {
  const { colors, scheme } = useAppTheme();
  return (
    <Svg viewBox="0 0 400 400" preserveAspectRatio="xMidYMax slice" width="100%" height="100%">
      <Defs>
        <LinearGradient id="fade" x1="0" y1="0.62" x2="0" y2="0.98">
          <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.surface} />
        </LinearGradient>
      </Defs>
      <Rect
        width={400}
        height={400}
        fill={scheme === 'dark' ? colors.surfaceMuted : colors.control}
      />
      <Path d={PARK} fill={colors.success} opacity={0.18} />
      <Path d={SIDE_STREETS} stroke={colors.surface} strokeWidth={5} fill="none" />
      <Path d={MAIN_STREETS} stroke={colors.surface} strokeWidth={11} fill="none" />
      <Rect width={400} height={400} fill="url(#fade)" />
    </Svg>
  );
}

interface SampleMarkerProps {
  icon: LucideIcon;
  label: string;
  fill: ColorToken;
  content: ColorToken;
  style: ViewStyle;
}

function SampleMarker({ icon, label, fill, content, style }: SampleMarkerProps) {
  const styles = useStyles();
  const backgroundColor = useAppTheme().colors[fill];
  return (
    <View style={[styles.marker, { backgroundColor }, style]}>
      <View style={[styles.tail, { backgroundColor }]} />
      <Icon icon={icon} size={iconSizes.medium} color={content} />
      <AppText variant="metaStrong" color={content} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

/** The app icon on a street map, among one marker of each kind. It takes the spare height. */
export function WelcomeIllustration() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={StyleSheet.absoluteFill}>
        <StreetBackdrop />
      </View>
      <View style={styles.markerArea}>
        <SampleMarker
          icon={Coffee}
          label={t('illustration.question')}
          fill="surfaceElevated"
          content="text"
          style={styles.balloon}
        />
        <SampleMarker
          icon={PawPrint}
          label={t('illustration.alert')}
          fill="alertCaution"
          content="onBright"
          style={styles.alert}
        />
        <SampleMarker
          icon={Music}
          label={t('illustration.event')}
          fill="event"
          content="onSolid"
          style={styles.event}
        />
      </View>
      <View style={styles.appIconShadow}>
        <Image source={require('../../../../assets/icon.png')} alt="" style={styles.appIcon} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  illustration: { flexGrow: 1, minHeight: 250, alignItems: 'center' },
  markerArea: { flex: 1, alignSelf: 'stretch' },
  marker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  tail: {
    position: 'absolute',
    left: '50%',
    bottom: -TAIL_SIZE / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    transform: [{ rotate: '45deg' }],
  },
  balloon: { top: '24%', right: '8%' },
  alert: { top: '48%', left: '7%', borderRadius: radii.tag },
  event: { top: '66%', right: '6%' },
  appIconShadow: { borderRadius: radii.card, boxShadow: shadows.accent },
  appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: radii.card },
}));
