import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { setCoverTransition, type CoverTransition } from '../stores/coverTransition';

type MarkerOrigin = Pick<CoverTransition, 'photo' | 'markerFrame'>;

/** Returns a function that opens Detail. With `origin`, the cover grows out of that marker. */
export function useOpenPost(): (postId: string, origin?: MarkerOrigin) => void {
  const navigation = useNavigation();
  const hasReducedMotion = useReducedMotion();
  return useCallback(
    (postId, origin) => {
      if (origin && !hasReducedMotion) setCoverTransition({ postId, ...origin, phase: 'opening' });
      navigation.navigate('PostDetail', origin ? { postId, transition: 'fade' } : { postId });
    },
    [navigation, hasReducedMotion],
  );
}
