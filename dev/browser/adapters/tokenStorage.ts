import type { TokenStorage } from '@/platform';

import { STORAGE_KEYS } from '../previewDevice';

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(STORAGE_KEYS.session),
  write: async (value) => localStorage.setItem(STORAGE_KEYS.session, value),
  clear: async () => localStorage.removeItem(STORAGE_KEYS.session),
};
