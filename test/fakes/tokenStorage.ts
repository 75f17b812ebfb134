import type { TokenStorage } from '../../src/device/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  return {};
}
