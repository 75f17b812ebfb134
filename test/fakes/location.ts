import type { LocationDevice } from '../../src/device/location';

export function createFakeLocation(): LocationDevice {
  return {};
}
