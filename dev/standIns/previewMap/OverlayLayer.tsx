import { useState, type CSSProperties, type PointerEvent } from 'react';

import { CASING_WIDTH, DOT_RADIUS, mapColors } from '../../../src/config/mapStyle';
import type { MapDot, MapLine, MapMarker } from '../../../src/device/map';
import {
  getWorldSize,
  toPosition,
  toScreenPoint,
  type ScreenPoint,
  type Viewport,
} from '../../../src/domain/map/viewport';
import { DRAG_THRESHOLD } from './useMapGestures';

/** Draws each segment in the copy of the world that is nearest to the camera. */
function getLinePath(line: MapLine, viewport: Viewport): string {
  const worldSize = getWorldSize(viewport.camera.zoom);
  const formatPoint = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const points = line.points.map((position) => toScreenPoint(viewport, position));
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${formatPoint(x, y)}`;
      const shift = Math.round((previous.x - x) / worldSize) * worldSize;
      if (shift === 0) return `L${formatPoint(x, y)}`;
      return `L${formatPoint(x + shift, y)}M${formatPoint(previous.x - shift, previous.y)}L${formatPoint(x, y)}`;
    })
    .join('');
}

function Marker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }) {
  const [drag, setDrag] = useState<{ start: ScreenPoint; offset: ScreenPoint } | null>(null);
  const restingPoint = toScreenPoint(viewport, marker.position);
  const offset = drag?.offset ?? { x: 0, y: 0 };
  const point = { x: restingPoint.x + offset.x, y: restingPoint.y + offset.y };

  function handlePointerDown(event: PointerEvent) {
    event.stopPropagation();
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ start: { x: event.clientX, y: event.clientY }, offset });
  }

  function handlePointerMove({ clientX, clientY }: PointerEvent) {
    if (!drag || !marker.onDragEnd) return;
    setDrag({ ...drag, offset: { x: clientX - drag.start.x, y: clientY - drag.start.y } });
  }

  function handlePointerUp() {
    if (!drag) return;
    setDrag(null);
    if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) marker.onPress?.();
    else marker.onDragEnd?.(toPosition(viewport, point));
  }

  return (
    <div
      data-testid="map-marker"
      role="button"
      aria-label={marker.accessibilityLabel}
      tabIndex={0}
      onKeyDown={(event) => event.key === 'Enter' && marker.onPress?.()}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={() => setDrag(null)}
      style={{
        ...styles.marker,
        ...marker.size,
        left: point.x - marker.anchor.x,
        top: point.y - marker.anchor.y,
        zIndex: marker.zIndex,
      }}
    >
      {marker.content}
    </div>
  );
}

interface OverlayLayerProps {
  viewport: Viewport;
  lines: MapLine[];
  dots: MapDot[];
  markers: MapMarker[];
}

export function OverlayLayer({ viewport, lines, dots, markers }: OverlayLayerProps) {
  const paths = lines
    .map((line) => ({ ...line, path: getLinePath(line, viewport) }))
    .sort((first, second) => first.zIndex - second.zIndex);
  return (
    <>
      <svg
        aria-hidden
        style={styles.shapes}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {paths.map(({ id, path, color, width }) => (
          <g key={id}>
            <path d={path} stroke={mapColors.casing} strokeWidth={width + 2 * CASING_WIDTH} />
            <path data-testid="map-line" data-id={id} d={path} stroke={color} strokeWidth={width} />
          </g>
        ))}
        {dots.map(({ id, position }) => {
          const { x, y } = toScreenPoint(viewport, position);
          return (
            <circle
              key={id}
              data-testid="map-dot"
              cx={x}
              cy={y}
              r={DOT_RADIUS}
              fill={mapColors.dot}
              stroke={mapColors.casing}
            />
          );
        })}
      </svg>
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </>
  );
}

const styles = {
  shapes: { position: 'absolute', inset: 0, width: '100%', height: '100%', pointerEvents: 'none' },
  marker: { position: 'absolute', display: 'flex', flexDirection: 'column', cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
