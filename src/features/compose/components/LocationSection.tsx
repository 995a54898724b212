import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/core/theme';

interface LocationSectionProps {
  pointDescription: string;
  onMove: () => void;
  children: ReactNode;
}

export function LocationSection({ pointDescription, onMove, children }: LocationSectionProps) {
  const { t } = useTranslation('compose');
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="metaStrong" color="textMuted" role="heading">
          {t('location.title')}
        </AppText>
        <AppText variant="meta" color="textMuted" numberOfLines={1} style={styles.point}>
          {pointDescription}
        </AppText>
        <Touchable
          aria-label={t('location.moveLabel', { point: pointDescription })}
          onPress={() => onMove()}
          style={styles.moveButton}
        >
          <AppText variant="metaStrong" color="accent">
            {t('location.move')}
          </AppText>
        </Touchable>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading is as tall as its button's target, which already leaves room above the text.
  section: { marginTop: -spacing.md },
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  point: { flex: 1, textAlign: 'right' },
  moveButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
