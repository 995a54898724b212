import { StyleSheet, View } from 'react-native';

import { Icon, RemoteImage } from '@/components/ui';
import { radii, useAppTheme } from '@/core/theme';

import type { PostAppearance } from '../postAppearance';

const TILE_SIZE = 44;

interface PostTypeTileProps {
  appearance: Pick<PostAppearance, 'icon' | 'fill' | 'content'>;
  logoUrl?: string | null;
}

export function PostTypeTile({ appearance, logoUrl }: PostTypeTileProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[appearance.fill] }]}>
      <Icon icon={appearance.icon} color={appearance.content} size={22} />
      {!!logoUrl && <RemoteImage url={logoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
