import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { mapColors } from '../../../src/config/mapStyle';
import type { MapViewProps } from '../../../src/device/map';
import {
  clampZoom,
  getScreenCenter,
  toPosition,
  type Camera,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '../../../src/domain/map/viewport';
import { registerControls } from '../../controls';
import { BaseLayer } from './BaseLayer';
import { createCanvasContext, getImagery } from './imagery';
import { OverlayLayer } from './OverlayLayer';
import { getVisibleTiles } from './tiles';
import { useMapGestures } from './useMapGestures';

const SNAPSHOT_SCALE = 2;

// A phone's map draws its tiles on another thread, so the benchmark of the screens hides them.
let showsTiles = true;
registerControls('App', { hideMapTiles: { run: () => void (showsTiles = false) } });

function transformCamera(
  viewport: Viewport,
  from: ScreenPoint,
  to: ScreenPoint,
  zoomDelta: number,
): Camera {
  const zoom = clampZoom(viewport.camera.zoom + zoomDelta);
  const center = getScreenCenter(viewport);
  const centeredOnPivot = { ...viewport, camera: { center: toPosition(viewport, from), zoom } };
  const mirroredPoint = { x: 2 * center.x - to.x, y: 2 * center.y - to.y };
  return { center: toPosition(centeredOnPivot, mirroredPoint), zoom };
}

function drawSnapshot(viewport: Viewport): string {
  const { width, height } = viewport.size;
  const context = createCanvasContext(SNAPSHOT_SCALE * width, SNAPSHOT_SCALE * height);
  context.scale(SNAPSHOT_SCALE, SNAPSHOT_SCALE);
  const tileZoom = Math.round(viewport.camera.zoom + Math.log2(SNAPSHOT_SCALE));
  for (const tile of getVisibleTiles(viewport, tileZoom)) {
    context.drawImage(getImagery(tile), tile.left, tile.top, tile.width, tile.height);
  }
  return context.canvas.toDataURL('image/jpeg');
}

export function PreviewMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one is laid out with no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {size && <MeasuredMapView {...props} size={size} />}
    </View>
  );
}

function MeasuredMapView({
  ref,
  size,
  padding,
  mapStyle,
  ...props
}: MapViewProps & { size: Size }) {
  const [camera, setCamera] = useState(() => props.getInitialCamera(size));
  const [isDragging, setIsDragging] = useState(false);
  const viewport = { camera, size, padding };

  const reportIdle = useEffectEvent(() => {
    props.onCameraIdle?.(camera, size);
    props.onTilesLoad?.();
  });
  useEffect(() => {
    if (!isDragging) reportIdle();
  }, [camera, size, isDragging]);

  useImperativeHandle(ref, () => ({
    animateCamera: setCamera,
    takeSnapshot: async () => drawSnapshot(viewport),
  }));

  const gestureHandlers = useMapGestures({
    onTransform(from, to, zoomDelta) {
      props.onCameraMoveStart?.(true);
      setIsDragging(true);
      setCamera((current) =>
        transformCamera({ ...viewport, camera: current }, from, to, zoomDelta),
      );
    },
    onTransformEnd: () => setIsDragging(false),
    onPress: (point) => props.onPress?.(toPosition(viewport, point), null),
    onLongPress: (point) => props.onLongPress?.(toPosition(viewport, point)),
  });

  return (
    <div
      data-testid="map"
      data-map-style={mapStyle}
      data-zoom={camera.zoom}
      data-lat={camera.center.lat}
      data-lon={camera.center.lon}
      style={surfaceStyle}
      {...gestureHandlers}
    >
      {showsTiles && (
        <BaseLayer viewport={viewport} tileZoom={Math.round(camera.zoom)} mapStyle={mapStyle} />
      )}
      <OverlayLayer
        viewport={viewport}
        lines={props.lines ?? []}
        dots={props.dots ?? []}
        markers={props.markers ?? []}
      />
    </div>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

const surfaceStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  background: mapColors.water,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
