import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui';
import { radii, spacing } from '@/core/theme';

import { LOGO_SIZE } from '../BusinessLogo';

export function BusinessCardSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={LOGO_SIZE} height={LOGO_SIZE} borderRadius={radii.sheet} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={48} borderRadius={radii.card} />
      <SkeletonBlock height={156} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.lg } });
