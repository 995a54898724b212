export { CoverTransitionHost } from './components/CoverTransitionHost';
export { PostCard } from './components/PostCard';
export { PostThumbnail } from './components/PostThumbnail';
export { PostTypeTile } from './components/PostTypeTile';
export { useOpenPost } from './hooks/useOpenPost';
export { useUnexpired } from './hooks/useUnexpired';
export { getPostAppearance, isUrgentAlert, POST_TYPE_ICONS } from './postAppearance';
export { getDisplayPoint } from './postText';
export { useIsPhotoSeen } from './stores/seenPhotos';

export const postsScreens = {};
