import type { TokenStorage } from '@/platform';

import { PREVIEW_STORAGE_KEYS } from '../previewDevice';

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.session),
  write: async (value) => localStorage.setItem(PREVIEW_STORAGE_KEYS.session, value),
  clear: async () => localStorage.removeItem(PREVIEW_STORAGE_KEYS.session),
};
