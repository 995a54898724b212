import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii, spacing } from '@/core/theme';

const NAME_WIDTHS = ['60%', '45%', '70%'] as const;

export function PlaceListSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.card}>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBlock width={36} height={36} borderRadius={radii.field} />
            <View style={styles.lines}>
              <SkeletonBlock width={width} />
              <SkeletonBlock width="30%" height={12} />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
