import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COVER_HEIGHT_RATIO = 0.38;

export function useCoverHeight(): number {
  return Math.round(useSafeAreaFrame().height * COVER_HEIGHT_RATIO);
}
