import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { MapViewHandle } from '../../device/map';
import { getDetailWindow, type DetailWindow } from '../../domain/map/detailWindow';
import type { Camera, MapFrame, Padding, Size, Viewport } from '../../domain/map/viewport';

export const NO_PADDING: Padding = { top: 0, bottom: 0 };

export type MapCamera = ReturnType<typeof useMapCamera>;

/**
 * Tracks a map's viewport; spread `surfaceProps` on its MapSurface. Until the camera is moved by a
 * gesture or `animateCamera`, it follows `getFitCamera`, which must therefore be memoized.
 */
export function useMapCamera({ top, bottom }: Padding, getFitCamera: (frame: MapFrame) => Camera) {
  const mapRef = useRef<MapViewHandle>(null);
  const isFittedRef = useRef(true);
  const [idleState, setIdleState] = useState<{ camera: Camera; size: Size } | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  const viewport = useMemo(() => idleState && { ...idleState, padding }, [idleState, padding]);

  function resumeFit() {
    isFittedRef.current = true;
  }

  function fitCamera() {
    resumeFit();
    if (viewport) mapRef.current?.animateCamera(getFitCamera(viewport));
  }

  function releaseFit() {
    isFittedRef.current = false;
  }

  function animateCamera(camera: Camera) {
    releaseFit();
    mapRef.current?.animateCamera(camera);
  }

  const maintainFit = useEffectEvent(() => {
    if (isFittedRef.current) fitCamera();
  });
  useEffect(() => maintainFit(), [getFitCamera, padding, idleState?.size]);

  const surfaceProps = {
    ref: mapRef,
    padding,
    getInitialCamera: (size: Size) => getFitCamera({ size, padding }),
    onCameraMoveStart(isGesture: boolean) {
      if (isGesture) releaseFit();
      setIsMoving(true);
    },
    onCameraIdle(camera: Camera, size: Size) {
      setIdleState({ camera, size });
      setIsMoving(false);
    },
  };

  return { viewport, isMoving, fitCamera, resumeFit, releaseFit, animateCamera, surfaceProps };
}

/** The window keeps its identity while its values stay the same. */
export function useDetailWindow(viewport: Viewport | null, margin: number): DetailWindow | null {
  const serializedWindow = JSON.stringify(viewport && getDetailWindow(viewport, margin));
  return useMemo(() => JSON.parse(serializedWindow), [serializedWindow]);
}
