import { View } from 'react-native';

import { UserAvatar } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';

/** The circle's initial inside the dashed outline that marks its zone on the map. */
export function CircleEmblem({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <UserAvatar user={{ displayName: name, avatarUrl: null }} size={40} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
