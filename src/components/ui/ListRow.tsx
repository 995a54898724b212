import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '@/core/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={iconSizes.medium} color="textMuted" />,
  destructive,
}: ListRowProps) {
  const color = destructive ? 'danger' : 'text';
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={color}>
          {label}
        </AppText>
        {!!description && (
          <AppText variant="meta" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
