import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingToolbar, Skeleton, SkeletonBlock, SkeletonRowGroup } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';

import { LOGO_SIZE } from '../BusinessLogo';
import { MAP_HEIGHT, MAP_OVERLAP } from './BusinessHeading';

export function BusinessCardSkeleton() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Skeleton>
        <SkeletonBlock height={MAP_HEIGHT + insets.top} borderRadius={0} />
        <View style={styles.content}>
          <View style={styles.logo} />
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock width="45%" />
          <SkeletonBlock height={48} borderRadius={radii.card} />
          <SkeletonRowGroup />
        </View>
      </Skeleton>
      <FloatingToolbar isOpaque={false} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { gap: spacing.md, marginTop: -MAP_OVERLAP, paddingHorizontal: spacing.lg },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radii.sheet,
    backgroundColor: colors.borderStrong,
  },
}));
