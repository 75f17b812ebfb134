import { geoCentroid } from 'd3-geo';
import { memo, useMemo, type CSSProperties } from 'react';

import { mapColors } from '../../../src/config/mapStyle';
import type { MapStyle } from '../../../src/config/settings';
import { TILE_SIZE, toScreenPoint, type Viewport } from '../../../src/domain/map/viewport';
import { getImagery, LOCAL_MIN_ZOOM } from './imagery';
import { getLandPath, getOutlines } from './outlines';
import { getVisibleTiles, memoizeByTile, type Tile } from './tiles';

const GRID_MIN_ZOOM = 9;
const GRID_PATH = 'M0 64H256M0 192H256M64 0V256M192 0V256';
/** A country is named once its width on the screen is within this range, in points. */
const LABELED_WIDTH = { min: 70, max: 900 };

const getCachedLandPath = memoizeByTile(getLandPath);

const StandardTile = memo(function StandardTile(tile: Tile) {
  const isLocal = tile.zoom >= LOCAL_MIN_ZOOM;
  return (
    <svg viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`} preserveAspectRatio="none" style={styles.fill}>
      {isLocal ? (
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={mapColors.land} />
      ) : (
        <path
          d={getCachedLandPath(tile)}
          fill={mapColors.land}
          stroke={mapColors.border}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      )}
      {/* Without roads, only a grid shows that a zoomed-in map moves. */}
      {tile.zoom >= GRID_MIN_ZOOM && <path d={GRID_PATH} stroke={mapColors.road} opacity={0.35} />}
    </svg>
  );
});

const ImageryTile = memo(function ImageryTile(props: Tile & { hasBorders: boolean }) {
  return (
    <>
      <canvas
        ref={(canvas) => canvas?.getContext('2d')?.drawImage(getImagery(props), 0, 0)}
        width={TILE_SIZE}
        height={TILE_SIZE}
        style={styles.fill}
      />
      {props.hasBorders && props.zoom < LOCAL_MIN_ZOOM && (
        <svg viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`} style={styles.fill}>
          <path
            d={getCachedLandPath(props)}
            fill="none"
            stroke="white"
            strokeWidth={0.6}
            opacity={0.6}
          />
        </svg>
      )}
    </>
  );
});

function getCountryLabels(zoom: number) {
  const labelByName = new Map<string, { lat: number; lon: number }>();
  for (const { countryName, polygon, west, east, south, north } of getOutlines(0)) {
    const width = (Math.min(east - west, 2 * (north - south)) / 360) * TILE_SIZE * 2 ** zoom;
    if (width < LABELED_WIDTH.min || width > LABELED_WIDTH.max) continue;
    const [lon, lat] = geoCentroid(polygon);
    if (!labelByName.has(countryName)) labelByName.set(countryName, { lat, lon });
  }
  return [...labelByName];
}

function CountryLabels({ viewport, zoom }: { viewport: Viewport; zoom: number }) {
  const labels = useMemo(() => getCountryLabels(zoom), [zoom]);
  return (
    <svg style={styles.labels}>
      {labels.map(([name, position]) => (
        <text key={name} {...toScreenPoint(viewport, position)}>
          {name}
        </text>
      ))}
    </svg>
  );
}

interface BaseLayerProps {
  viewport: Viewport;
  tileZoom: number;
  mapStyle: MapStyle;
}

export function BaseLayer({ viewport, tileZoom, mapStyle }: BaseLayerProps) {
  return (
    <div aria-hidden>
      {getVisibleTiles(viewport, tileZoom).map(({ key, x, y, zoom, ...frame }) => (
        <div key={key} style={{ position: 'absolute', ...frame }}>
          {mapStyle === 'standard' ? (
            <StandardTile x={x} y={y} zoom={zoom} />
          ) : (
            <ImageryTile x={x} y={y} zoom={zoom} hasBorders={mapStyle === 'hybrid'} />
          )}
        </div>
      ))}
      {mapStyle === 'hybrid' && <CountryLabels viewport={viewport} zoom={tileZoom} />}
    </div>
  );
}

const fill: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };
const styles = {
  fill,
  labels: {
    ...fill,
    font: '12px Inter_600SemiBold, sans-serif',
    fill: 'white',
    stroke: mapColors.casing,
    strokeWidth: 2,
    paintOrder: 'stroke',
    textAnchor: 'middle',
    opacity: 0.85,
  },
} satisfies Record<string, CSSProperties>;
