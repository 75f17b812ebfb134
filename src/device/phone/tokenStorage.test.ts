import * as SecureStore from 'expo-secure-store';

import { phoneTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('returns the stored token', async () => {
  await phoneTokenStorage.setToken('token');
  expect(await phoneTokenStorage.getToken()).toBe('token');
});

test('returns null after the token is deleted', async () => {
  await phoneTokenStorage.setToken('token');
  await phoneTokenStorage.deleteToken();
  expect(await phoneTokenStorage.getToken()).toBeNull();
});

test('keeps the token out of backups to another phone', async () => {
  await phoneTokenStorage.setToken('token');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
