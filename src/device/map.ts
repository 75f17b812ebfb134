import type { ComponentType, ReactElement, Ref } from 'react';

import type { MapStyle } from '../config/settings';
import type { LatLon } from '../domain/geo/coordinates';
import type { Camera, Padding, ScreenPoint, Size } from '../domain/map/viewport';

/** A polyline over a dark casing. Each segment takes the short way over 180° longitude. */
export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  width: number;
  zIndex: number;
}

export interface MapDot {
  id: string;
  position: LatLon;
}

export interface MapMarker {
  id: string;
  position: LatLon;
  accessibilityLabel: string;
  content: ReactElement;
  /** Changes whenever `content` looks different, because the phone caches it as a bitmap. */
  contentKey: string;
  size: Size;
  /** The point of `content` that lies on `position`, from its top left corner. */
  anchor: ScreenPoint;
  zIndex: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: LatLon) => void;
}

export interface MapViewHandle {
  animateCamera(camera: Camera): void;
  /** Resolves to a data URI of the base map. Valid after `onTilesLoad`. */
  takeSnapshot(): Promise<string>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  mapStyle: MapStyle;
  /** The area under other views. The camera's center and the provider's logo stay outside it. */
  padding: Padding;
  /** Called once, when the view has been laid out. */
  getInitialCamera: (size: Size) => Camera;
  lines?: MapLine[];
  dots?: MapDot[];
  markers?: MapMarker[];
  onCameraMoveStart?: (isGesture: boolean) => void;
  /** Called after each layout and whenever the camera comes to rest. */
  onCameraIdle?: (camera: Camera, size: Size) => void;
  onTilesLoad?: () => void;
  /** `poiName` is set when the press hit one of the provider's points of interest. */
  onPress?: (position: LatLon, poiName: string | null) => void;
  onLongPress?: (position: LatLon) => void;
}

export interface MapDevice {
  /** False in a build without a Maps key, where mounting `MapView` would crash. */
  isAvailable: boolean;
  /** Fills its parent. North is always up. */
  MapView: ComponentType<MapViewProps>;
}
