import type { MapDevice } from '../../src/device/map';
import { PreviewMapView } from './previewMap/PreviewMapView';

export const previewMap: MapDevice = { isAvailable: true, MapView: PreviewMapView };
