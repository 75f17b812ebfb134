import type { LocationDevice } from '../location';

export const phoneLocation: LocationDevice = {};
