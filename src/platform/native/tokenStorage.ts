import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../adapters';

const STORAGE_KEY = 'hereabouts.session';

export const nativeTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY),
  write: (value) =>
    SecureStore.setItemAsync(STORAGE_KEY, value, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
