import { geoArea, geoMercator, geoPath } from 'd3-geo';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { unprojectPoint } from '../../../src/domain/geo/mercator';
import { TILE_SIZE } from '../../../src/domain/map/viewport';
import type { Tile } from './tiles';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

export interface Outline {
  countryName: string;
  polygon: Polygon;
  west: number;
  south: number;
  east: number;
  north: number;
}

const DETAILED_MIN_ZOOM = 5;
/** Keeps the edges that clipping adds, and their stroke, outside the tile. */
const CLIP_MARGIN = 4;

const outlinesByScale = new Map<string, Outline[]>();

function createOutline(countryName: string, coordinates: Position[][]): Outline {
  const polygon: Polygon = { type: 'Polygon', coordinates };
  const outline = { countryName, polygon, west: 180, south: 90, east: -180, north: -90 };
  for (const [lon = 0, lat = 0] of coordinates[0] ?? []) {
    outline.west = Math.min(outline.west, lon);
    outline.east = Math.max(outline.east, lon);
    outline.south = Math.min(outline.south, lat);
    outline.north = Math.max(outline.north, lat);
  }
  return outline;
}

/** Quantization reverses the winding of a few tiny islands, which then cover the whole globe. */
function isInverted({ polygon, west, east }: Outline): boolean {
  return east - west < 0.2 && geoArea(polygon) > Math.PI;
}

function decodeOutlines(atlas: Atlas): Outline[] {
  return feature(atlas, atlas.objects.countries)
    .features.flatMap(({ geometry, properties }) => {
      const { type, coordinates } = geometry as Polygon | MultiPolygon;
      const polygons = type === 'Polygon' ? [coordinates] : coordinates;
      return polygons.map((rings) => createOutline(properties.name, rings));
    })
    .filter((outline) => !isInverted(outline));
}

/** Natural Earth's countries. The atlases are required lazily, since they hold 4 MB of JSON. */
export function getOutlines(zoom: number): Outline[] {
  const scale = zoom >= DETAILED_MIN_ZOOM ? '10m' : '50m';
  const outlines =
    outlinesByScale.get(scale) ??
    decodeOutlines(
      scale === '10m'
        ? require('world-atlas/countries-10m.json')
        : require('world-atlas/countries-50m.json'),
    );
  outlinesByScale.set(scale, outlines);
  return outlines;
}

/** SVG path data of the countries on `tile`, in the tile's own coordinates. */
export function getLandPath({ x, y, zoom }: Tile): string {
  const tileCount = 2 ** zoom;
  const northWest = unprojectPoint({ x: x / tileCount, y: y / tileCount });
  const south = unprojectPoint({ x: 0, y: (y + 1) / tileCount }).lat;
  const west = (x / tileCount) * 360 - 180;
  const east = west + 360 / tileCount;
  const worldSize = tileCount * TILE_SIZE;
  const projection = geoMercator()
    .precision(0)
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2 - x * TILE_SIZE, worldSize / 2 - y * TILE_SIZE])
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [TILE_SIZE + CLIP_MARGIN, TILE_SIZE + CLIP_MARGIN],
    ]);
  const createPath = geoPath(projection).digits(1);

  return getOutlines(zoom)
    .filter((outline) => outline.west <= east && outline.east >= west)
    .filter((outline) => outline.south <= northWest.lat && outline.north >= south)
    .map((outline) => createPath(outline.polygon) ?? '')
    .join('');
}
