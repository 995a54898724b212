import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, Touchable } from '@/components/ui';
import {
  createThemedStyles,
  googleColors,
  iconSizes,
  radii,
  spacing,
  useAppTheme,
} from '@/core/theme';

const LOGO_STROKES = [
  { color: googleColors.red, path: 'M18.05 5.97A8.7 8.7 0 0 0 4.24 8.09' },
  { color: googleColors.yellow, path: 'M4.24 8.09A8.7 8.7 0 0 0 4.24 15.91' },
  { color: googleColors.green, path: 'M4.24 15.91A8.7 8.7 0 0 0 17.75 18.52' },
  { color: googleColors.blue, path: 'M17.75 18.52A8.7 8.7 0 0 0 20.7 12.2H12' },
];

interface GoogleButtonProps {
  isPending: boolean;
  onPress: () => void;
}

export function GoogleButton({ isPending, onPress }: GoogleButtonProps) {
  const { t } = useTranslation('auth');
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator color={colors.onBright} aria-hidden />
      ) : (
        <Svg width={iconSizes.regular} height={iconSizes.regular} viewBox="0 0 24 24" aria-hidden>
          {LOGO_STROKES.map(({ color, path }) => (
            <Path key={color} d={path} stroke={color} strokeWidth={4.2} fill="none" />
          ))}
        </Svg>
      )}
      <AppText variant="header" color="onBright" centered style={styles.label}>
        {t(isPending ? 'signIn.pending' : 'signIn.google')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.onSolid,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
}));
