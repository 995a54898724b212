import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/core/routes';
import { durationsMs } from '@/core/theme';

import { MyPostsScreen } from './screens/MyPostsScreen';
import { PostDetailScreen } from './screens/PostDetailScreen';

export { CoverTransitionHost } from './components/CoverTransitionHost';
export { PostCard } from './components/PostCard';
export { PostThumbnail } from './components/PostThumbnail';
export { PostTypeTile } from './components/PostTypeTile';
export { useOpenPost } from './hooks/useOpenPost';
export { useUnexpired } from './hooks/useUnexpired';
export { getPostAppearance, isUrgentAlert, POST_TYPE_ICONS } from './postAppearance';
export { getDisplayPoint } from './postText';
export { useIsPhotoSeen } from './stores/seenPhotos';

function getDetailOptions({ route }: { route: { params?: object } }): NativeStackNavigationOptions {
  const { transition } = route.params as StackRoutes['PostDetail'];
  return transition === 'fade' ? { animation: 'fade', animationDuration: durationsMs.regular } : {};
}

export const postsScreens = {
  PostDetail: { screen: PostDetailScreen, linking: 'posts/:postId', options: getDetailOptions },
  MyPosts: { screen: MyPostsScreen, linking: 'settings/posts' },
};
