import type { LocationDevice } from '../../src/device/location';

export const previewLocation: LocationDevice = {};
