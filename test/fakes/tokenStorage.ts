import type { TokenStorage } from '../../src/device/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}
