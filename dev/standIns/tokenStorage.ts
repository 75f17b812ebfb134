import type { TokenStorage } from '../../src/device/tokenStorage';

export const previewTokenStorage: TokenStorage = {};
