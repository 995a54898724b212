import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOOLBAR_HEIGHT } from '@/components/ui';
import { radii } from '@/core/theme';
import type { ApiSchemas } from '@/services/types';

import { orderPhotos } from '../postText';
import { markPhotoSeen } from '../stores/seenPhotos';
import { PhotoButton } from './PhotoButton';
import { PostLocationMap } from './PostLocationMap';

interface PostCoverProps {
  post: ApiSchemas['Post'];
  height: number;
  /** True while the same photo is growing out of its marker. */
  isHidden: boolean;
}

/** The top of Detail: the cover photo, or the post's location when it has no photo. */
export function PostCover({ post, height, isHidden }: PostCoverProps) {
  const insets = useSafeAreaInsets();
  const photos = orderPhotos(post);
  const [cover] = photos;
  useEffect(() => {
    if (cover) markPhotoSeen(cover);
  }, [cover]);

  return (
    <View style={[{ height }, isHidden && styles.hidden]}>
      {cover ? (
        <PhotoButton photos={photos} index={0} variant="cover" style={styles.fill} />
      ) : (
        <PostLocationMap
          post={post}
          padding={{ top: insets.top + TOOLBAR_HEIGHT / 2, right: 0, bottom: radii.sheet, left: 0 }}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, borderRadius: 0 }, hidden: { opacity: 0 } });
