import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabHeader({ title, subtitle, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="largeTitle" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="meta" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
