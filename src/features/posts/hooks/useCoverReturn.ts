import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { setCoverTransition, useCoverTransition } from '../stores/coverTransition';

/** Sends the cover back to its marker when Detail closes. Returns whether it is still arriving. */
export function useCoverReturn(postId: string, isCoverOnScreen: boolean): boolean {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        const transition = useCoverTransition.getState();
        if (transition?.postId !== postId) return;
        // iOS reports a swipe-back as POP, after the screen has gone.
        const shouldAnimate = isCoverOnScreen && data.action.type === 'GO_BACK';
        setCoverTransition(shouldAnimate ? { ...transition, phase: 'closing' } : null);
      }),
    [navigation, postId, isCoverOnScreen],
  );
  return useCoverTransition(
    (transition) => transition?.postId === postId && transition.phase === 'opening',
  );
}
