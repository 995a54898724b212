import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { iconSizes, spacing } from '@/core/theme';

interface MetaItemProps {
  icon: LucideIcon;
  text: string;
  /** What a screen reader says, when the icon carries the meaning. */
  accessibilityLabel?: string;
}

export function MetaItem({ icon, text, accessibilityLabel }: MetaItemProps) {
  return (
    <View style={styles.item}>
      <Icon icon={icon} size={iconSizes.small} color="textMuted" />
      <AppText
        variant="meta"
        color="textMuted"
        numberOfLines={1}
        aria-label={accessibilityLabel}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
