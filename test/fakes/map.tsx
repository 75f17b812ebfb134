import type { MapDevice } from '../../src/device/map';

export const createFakeMap = (): MapDevice => ({ MapView: () => null });
