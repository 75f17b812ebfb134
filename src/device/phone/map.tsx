import type { MapDevice } from '../map';

export const phoneMap: MapDevice = { MapView: () => null };
