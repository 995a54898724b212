import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/core/theme';

import { RowGroup } from './RowGroup';
import { Skeleton, SkeletonBlock } from './Skeleton';

const ROW_HEIGHT = 52;
const ROW_LABEL_WIDTHS = ['45%', '60%', '35%'] as const;
const PICTURE_SIZE = 88;

/** The outline of a RowGroup. It goes inside a Skeleton. */
export function SkeletonRowGroup() {
  return (
    <RowGroup>
      {ROW_LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={20} height={20} />
          <SkeletonBlock width={width} />
        </View>
      ))}
    </RowGroup>
  );
}

/** A loading screen of row groups, below a banner if `bannerHeight` is given. */
export function RowGroupsSkeleton({ bannerHeight }: { bannerHeight?: number }) {
  return (
    <Skeleton style={styles.screen}>
      {!!bannerHeight && <SkeletonBlock height={bannerHeight} borderRadius={radii.card} />}
      <SkeletonRowGroup />
      <SkeletonRowGroup />
    </Skeleton>
  );
}

/** A loading form that starts with a photo or a logo. */
export function FormSkeleton() {
  return (
    <Skeleton style={styles.screen}>
      <View style={styles.picture}>
        <SkeletonBlock width={PICTURE_SIZE} height={PICTURE_SIZE} borderRadius={radii.full} />
      </View>
      <View style={styles.field}>
        <SkeletonBlock width="30%" height={12} />
        <SkeletonBlock height={ROW_HEIGHT} borderRadius={radii.field} />
      </View>
      <SkeletonRowGroup />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  picture: { alignItems: 'center', paddingBottom: spacing.xl },
  field: { gap: spacing.sm },
});
