import type { ComponentType, ReactElement, Ref } from 'react';

import type { Place } from '../domain/records';

type LatLon = Pick<Place, 'lat' | 'lon'>;

export interface Camera {
  center: LatLon;
  zoom: number;
}

export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  width: number;
}

export interface MapMarker {
  id: string;
  position: LatLon;
  accessibilityLabel: string;
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewHandle {
  moveCamera(camera: Camera, isAnimated: boolean): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  lines: MapLine[];
  markers: MapMarker[];
}

export interface MapDevice {
  MapView: ComponentType<MapViewProps>;
}
