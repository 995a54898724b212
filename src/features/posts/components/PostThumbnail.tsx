import { View } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, radii } from '@/core/theme';

import { useIsPhotoSeen } from '../stores/seenPhotos';
import { ThumbnailImage } from './PostImage';

interface PostThumbnailProps {
  photo: { id: string; thumbnailUrl: string; isSeen: boolean };
  size?: number;
  /** Lets a rasterised map marker redraw once the image is on screen. */
  onDisplay?: () => void;
}

/** A round photo, inside a blue ring until the viewer has seen it. */
export function PostThumbnail({ photo, size = MIN_TARGET_SIZE, onDisplay }: PostThumbnailProps) {
  const styles = useStyles();
  const isSeen = useIsPhotoSeen(photo);
  return (
    <View style={[styles.frame, { width: size, height: size }, !isSeen && styles.unseenRing]}>
      <View style={styles.image}>
        <ThumbnailImage photo={photo} onDisplay={onDisplay} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radii.full },
  unseenRing: { padding: 1.5, borderWidth: 2, borderColor: colors.unseen },
  image: { flex: 1, borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.control },
}));
