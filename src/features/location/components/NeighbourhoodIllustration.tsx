import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText, Icon } from '@/components/ui';
import { createThemedStyles, radii, spacing, useAppTheme, type ColorToken } from '@/core/theme';

const PARK_PATHS = 'M-10 250 110 225l25 85-145 40ZM255 -10l-12 105 130 30V-10Z';
const MAIN_STREET_PATHS =
  'M-10 165 130 185l240-45M150-10l-20 195 35 185M230 165l25 205M240 105l130 30M250-10l-20 175';
const SIDE_STREET_PATHS =
  'M-10 70l150 25 100 10M60-10 45 172l15 60M-10 240l148-18 95-12 137 25M155 305l92-15 123 20M305 152l12 218M148 35l97 12M195 40l-8 135 18 195';

interface Example {
  icon: LucideIcon;
  textKey: `introduction.examples.${'balloon' | 'alert' | 'event'}`;
  fill: ColorToken;
  content: ColorToken;
  layout: ViewStyle;
}

const EXAMPLES: readonly Example[] = [
  {
    icon: MessageCircle,
    textKey: 'introduction.examples.balloon',
    fill: 'surfaceElevated',
    content: 'text',
    layout: { bottom: '72%', start: '8%', borderRadius: radii.full },
  },
  {
    icon: PawPrint,
    textKey: 'introduction.examples.alert',
    fill: 'alertCaution',
    content: 'onBright',
    layout: { bottom: '44%', end: '4%', borderRadius: radii.tag },
  },
  {
    icon: Music,
    textKey: 'introduction.examples.event',
    fill: 'event',
    content: 'onSolid',
    layout: { bottom: '14%', start: '12%', borderRadius: radii.full },
  },
];

/** A decorative street map with one marker of each kind. It takes the height that is left. */
export function NeighbourhoodIllustration() {
  const { t } = useTranslation('location');
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={PARK_PATHS} fill={colors.success} opacity={0.18} />
        <G fill="none" stroke={colors.surface} strokeLinejoin="round">
          <Path d={MAIN_STREET_PATHS} strokeWidth={12} />
          <Path d={SIDE_STREET_PATHS} strokeWidth={5} />
        </G>
        <Circle
          cx={180}
          cy={180}
          r={135}
          fill={colors.brand}
          fillOpacity={0.08}
          stroke={colors.brand}
          strokeOpacity={0.4}
        />
        <Circle cx={180} cy={180} r={24} fill={colors.unseen} opacity={0.18} />
        <Circle
          cx={180}
          cy={180}
          r={9}
          fill={colors.unseen}
          stroke={colors.onSolid}
          strokeWidth={3}
        />
      </Svg>
      {EXAMPLES.map(({ icon, textKey, fill, content, layout }) => (
        <View key={textKey} style={[styles.marker, layout, { backgroundColor: colors[fill] }]}>
          <View style={[styles.tail, { backgroundColor: colors[fill] }]} />
          <Icon icon={icon} size={18} color={content} />
          <AppText variant="metaStrong" color={content} maxFontSizeMultiplier={1}>
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    flex: 1,
    minHeight: 170,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  marker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    boxShadow: shadows.floating,
  },
  tail: {
    position: 'absolute',
    bottom: -spacing.xs,
    start: '55%',
    width: spacing.md,
    height: spacing.md,
    transform: [{ rotate: '45deg' }],
  },
}));
