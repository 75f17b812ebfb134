import { useRef, type MouseEvent, type PointerEvent, type WheelEvent } from 'react';

import type { ScreenPoint } from '../../../src/domain/map/viewport';

export const DRAG_THRESHOLD = 4;
const LONG_PRESS_DELAY_MS = 450;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

interface GestureHandlers {
  /** The map's point at `from` moves to `to`, and the zoom changes by `zoomDelta` around it. */
  onTransform(from: ScreenPoint, to: ScreenPoint, zoomDelta: number): void;
  onTransformEnd(): void;
  onPress(point: ScreenPoint): void;
  onLongPress(point: ScreenPoint): void;
}

function getLocalPoint(event: MouseEvent): ScreenPoint {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function getDistance(from: ScreenPoint, to: ScreenPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** DOM handlers for pan, pinch, wheel zoom, press and long-press. */
export function useMapGestures(handlers: GestureHandlers) {
  const pointersRef = useRef(new Map<number, ScreenPoint>());
  const gestureRef = useRef<'press' | 'longPress' | 'transform'>('press');
  const longPressTimerRef = useRef<number>(undefined);

  function onPointerDown(event: PointerEvent) {
    const point = getLocalPoint(event);
    event.currentTarget.setPointerCapture(event.pointerId);
    pointersRef.current.set(event.pointerId, point);
    window.clearTimeout(longPressTimerRef.current);
    gestureRef.current = pointersRef.current.size === 1 ? 'press' : 'transform';
    longPressTimerRef.current = window.setTimeout(() => {
      if (gestureRef.current !== 'press') return;
      gestureRef.current = 'longPress';
      pointersRef.current.clear();
      handlers.onLongPress(point);
    }, LONG_PRESS_DELAY_MS);
  }

  function onPointerMove(event: PointerEvent) {
    const from = pointersRef.current.get(event.pointerId);
    const to = getLocalPoint(event);
    if (!from || (gestureRef.current === 'press' && getDistance(from, to) < DRAG_THRESHOLD)) return;
    gestureRef.current = 'transform';
    pointersRef.current.set(event.pointerId, to);
    const pivot = [...pointersRef.current].find(([id]) => id !== event.pointerId)?.[1];
    if (!pivot) return handlers.onTransform(from, to, 0);
    handlers.onTransform(
      pivot,
      pivot,
      Math.log2(getDistance(pivot, to) / getDistance(pivot, from)),
    );
  }

  function onPointerUp(event: PointerEvent) {
    if (!pointersRef.current.delete(event.pointerId)) return;
    window.clearTimeout(longPressTimerRef.current);
    if (gestureRef.current === 'transform') handlers.onTransformEnd();
    else if (event.type === 'pointerup') handlers.onPress(getLocalPoint(event));
  }

  function onWheel(event: WheelEvent) {
    const point = getLocalPoint(event);
    handlers.onTransform(point, point, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    handlers.onTransformEnd();
  }

  return { onPointerDown, onPointerMove, onPointerUp, onPointerCancel: onPointerUp, onWheel };
}
