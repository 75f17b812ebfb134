import type { MapDevice } from '../../src/device/map';

export const previewMap: MapDevice = { MapView: () => null };
