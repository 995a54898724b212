import { View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';

import { useEmptyAreaState } from '../hooks/useEmptyAreaState';

const MAX_FONT_SCALE = 1.3;

interface EmptyAreaCardProps {
  radiusKm: number;
  onCreatePost?: () => void;
}

export function EmptyAreaCard({ radiusKm, onCreatePost }: EmptyAreaCardProps) {
  const styles = useStyles();
  const { title, message, action, secondaryAction } = useEmptyAreaState(radiusKm, onCreatePost);
  return (
    <View style={styles.card}>
      <AppText variant="header" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="meta" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {message}
      </AppText>
      {action && (
        <View style={styles.actions}>
          {secondaryAction && (
            <Button {...secondaryAction} variant="secondary" compact style={styles.button} />
          )}
          <Button {...action} compact style={styles.button} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1 },
}));
