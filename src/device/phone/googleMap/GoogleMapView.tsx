import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { STANDARD_MAP_STYLE } from '../../../config/mapStyle';
import type { Camera, Size } from '../../../domain/map/viewport';
import type { MapViewProps } from '../../map';
import { toGoogleCamera, toLatLon } from './coordinates';
import { GoogleDot, GoogleLine, GoogleMarker } from './overlays';

const DEFAULT_MAP_STYLE: [] = [];
const PADDING_DELAY_MS = 100;

export function GoogleMapView(props: MapViewProps) {
  const [layout, setLayout] = useState<{ size: Size; initialCamera: Camera } | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const size = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    if (size.width === 0 || size.height === 0) return;
    setLayout({ size, initialCamera: layout?.initialCamera ?? props.getInitialCamera(size) });
  }

  return (
    <View testID="map" style={styles.map} onLayout={handleLayout}>
      {layout && <MeasuredMapView {...props} {...layout} />}
    </View>
  );
}

function MeasuredMapView({
  ref,
  size,
  initialCamera,
  mapStyle,
  padding: { top, bottom },
  lines = [],
  dots = [],
  markers = [],
  onCameraMoveStart,
  onCameraIdle,
  onTilesLoad,
  onPress,
  onLongPress,
}: MapViewProps & { size: Size; initialCamera: Camera }) {
  const mapRef = useRef<MapView>(null);
  const targetCameraRef = useRef(initialCamera);
  const isPaddingPendingRef = useRef(false);
  const [camera, setCamera] = useState(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();

  const reportCamera = useEffectEvent(() => onCameraIdle?.(camera, size));
  useEffect(() => reportCamera(), [camera, size]);

  // Commands are dropped until the map is ready.
  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(toGoogleCamera(targetCameraRef.current));
  }, [isReady]);

  function animateCamera(targetCamera: Camera) {
    targetCameraRef.current = targetCamera;
    if (isMotionReduced) mapRef.current?.setCamera(toGoogleCamera(targetCamera));
    else mapRef.current?.animateCamera(toGoogleCamera(targetCamera));
  }

  // New padding cancels an animation, and Android applies it after the commands of the same frame.
  const resumeAnimation = useEffectEvent(() => animateCamera(targetCameraRef.current));
  useEffect(() => {
    isPaddingPendingRef.current = true;
    const timer = setTimeout(() => {
      isPaddingPendingRef.current = false;
      resumeAnimation();
    }, PADDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [top, bottom]);

  // Cached tiles can load before the padding and the camera above have been applied.
  const reportTilesLoad = useEffectEvent(() => onTilesLoad?.());
  useEffect(() => {
    if (isReady && areTilesLoaded) reportTilesLoad();
  }, [isReady, areTilesLoaded]);

  useImperativeHandle(ref, () => ({
    animateCamera,
    async takeSnapshot() {
      if (!mapRef.current) throw new Error('takeSnapshot was called after the map unmounted.');
      // The default result, 'file', would leave every snapshot in iOS's Documents directory.
      const options = { format: 'jpg', quality: 0.8, result: 'base64' } as const;
      return `data:image/jpeg;base64,${await mapRef.current.takeSnapshot(options)}`;
    },
  }));

  // The event's region gives neither the zoom nor the Mercator center, so the camera is queried.
  async function handleRegionChangeComplete() {
    if (!isReady) return;
    // getCamera rejects when the native view was removed while the call was queued.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (googleCamera?.zoom === undefined) return;
    const idleCamera = { center: toLatLon(googleCamera.center), zoom: googleCamera.zoom };
    if (!isPaddingPendingRef.current) targetCameraRef.current = idleCamera;
    setCamera(idleCamera);
  }

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      provider={PROVIDER_GOOGLE}
      mapType={mapStyle}
      customMapStyle={mapStyle === 'standard' ? STANDARD_MAP_STYLE : DEFAULT_MAP_STYLE}
      initialCamera={toGoogleCamera(initialCamera)}
      // Android can lose a padding that arrives before the map has been laid out.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      poiClickEnabled
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setAreTilesLoaded(true)}
      onRegionChangeStart={(_, { isGesture }) => {
        if (isReady) onCameraMoveStart?.(isGesture === true);
      }}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(toLatLon(nativeEvent.coordinate), null);
      }}
      // A name holds the line breaks of its label on the map.
      onPoiClick={({ nativeEvent }) =>
        onPress?.(toLatLon(nativeEvent.coordinate), nativeEvent.name.replace(/\s+/g, ' '))
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(toLatLon(nativeEvent.coordinate))}
    >
      {lines.map((line) => (
        <GoogleLine key={line.id} {...line} />
      ))}
      {dots.map((dot) => (
        <GoogleDot key={dot.id} dot={dot} zoom={camera.zoom} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={`${marker.id}:${marker.contentKey}`} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
