import { create } from 'zustand';

import type { WindowFrame } from '@/core/routes';

/** A cover photo that moves between its marker and the top of Detail. */
export interface CoverTransition {
  postId: string;
  photo: { id: string; thumbnailUrl: string };
  markerFrame: WindowFrame;
  phase: 'opening' | 'open' | 'closing';
}

export const useCoverTransition = create<CoverTransition | null>(() => null);

export function setCoverTransition(transition: CoverTransition | null): void {
  useCoverTransition.setState(transition, true);
}
