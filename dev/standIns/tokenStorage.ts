import type { TokenStorage } from '../../src/device/tokenStorage';

const TOKEN_KEY = 'session-token';

export const previewTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
