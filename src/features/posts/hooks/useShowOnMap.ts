import { useNavigation } from '@react-navigation/native';

import type { ApiSchemas } from '@/services/types';

import { getDisplayPoint } from '../postText';

/** Returns a function that opens the Map tab at the display point of `post`. */
export function useShowOnMap(post: ApiSchemas['Post']): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { focusPoint: getDisplayPoint(post) } },
      { pop: true },
    );
}
