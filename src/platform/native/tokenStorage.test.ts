import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('reads the value that it wrote', async () => {
  await nativeTokenStorage.write('token');

  expect(await nativeTokenStorage.read()).toBe('token');
});

it('reads null after clear', async () => {
  await nativeTokenStorage.write('token');
  await nativeTokenStorage.clear();

  expect(await nativeTokenStorage.read()).toBeNull();
});

it('keeps the token out of backups to other devices', async () => {
  await nativeTokenStorage.write('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'this-device-only',
  });
});
