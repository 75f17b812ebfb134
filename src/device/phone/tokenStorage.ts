import type { TokenStorage } from '../tokenStorage';

export const phoneTokenStorage: TokenStorage = {};
