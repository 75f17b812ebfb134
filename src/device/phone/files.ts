import type { Files } from '../files';

export const phoneFiles: Files = {};
