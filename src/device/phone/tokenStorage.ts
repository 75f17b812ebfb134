import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const TOKEN_KEY = 'session-token';

// A recording can launch the app while the phone is locked. A session remembers only its last
// push, so a phone restored from a backup must not share the token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
