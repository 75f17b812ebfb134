import { unprojectPoint } from '../../../src/domain/geo/mercator';
import { TILE_SIZE } from '../../../src/domain/map/viewport';
import { getFractalNoise, getNoise, getSmoothStep, interpolate } from './noise';
import { getLandPath } from './outlines';
import { memoizeByTile, type Tile } from './tiles';

type Rgb = readonly [number, number, number];

const DEEP_WATER: Rgb = [12, 38, 64];
const SHALLOW_WATER: Rgb = [38, 98, 112];
const SAND: Rgb = [186, 164, 120];
const MEADOW: Rgb = [98, 116, 66];
const DRY_GRASS: Rgb = [158, 146, 98];
const FOREST: Rgb = [36, 66, 42];
const ROCK: Rgb = [124, 116, 104];
const ROAD: Rgb = [176, 172, 160];
const SNOW: Rgb = [226, 232, 236];

/** From this zoom on, the outlines' error of a few kilometers would put ports into the sea. */
export const LOCAL_MIN_ZOOM = 12;
/** The size of the largest terrain feature, in pixels. */
const FEATURE_SIZE = 190;
const LOCAL_FEATURE_SIZE = 330;
const LAKE_ELEVATION = 0.36;
const ROAD_ELEVATION = 0.45;

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
    interpolate(from[2], to[2], fraction),
  ];
}

function scaleColor(color: Rgb, factor: number): Rgb {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

/** Deserts around the tropics and ice towards the poles. */
function getRegionalColor(x: number, y: number, elevation: number, lat: number): Rgb {
  const moisture = getFractalNoise(x * 2 + 40, y * 2, 5);
  const climateLat = Math.abs(lat) + (moisture - 0.5) * 16;
  const aridity = getSmoothStep(10, 19, climateLat) - getSmoothStep(30, 43, climateLat);
  let color = mixColors(MEADOW, FOREST, getSmoothStep(0.3, 0.6, moisture));
  color = mixColors(color, SAND, aridity * 0.9);
  color = mixColors(color, ROCK, getSmoothStep(0.58, 0.78, elevation) * 0.8);
  return mixColors(color, SNOW, getSmoothStep(68, 76, Math.abs(lat) + (elevation - 0.5) * 30));
}

/** Strips of farmland, each with its own crop, between hedges. */
function getFieldColor(x: number, y: number): Rgb {
  const across = (0.9 * x + 0.44 * y) * 6 + getNoise(x, y) * 1.5;
  const strip = Math.floor(across);
  const along = (0.9 * y - 0.44 * x) * 3.5 + getNoise(strip, 7) * 5;
  const crop = getNoise(strip, Math.floor(along));
  const color = mixColors(MEADOW, DRY_GRASS, crop ** 2);
  const isHedge = Math.min(across - strip, (along - Math.floor(along)) * 1.7) < 0.04;
  return isHedge ? mixColors(color, FOREST, 0.6) : scaleColor(color, 0.82 + 0.3 * ((crop * 7) % 1));
}

/** Fields in the valleys, woods with single crowns on the slopes, and a road along the hillside. */
function getLocalColor(x: number, y: number, elevation: number): Rgb {
  const crown = getNoise(x * 60, y * 60);
  const woodDensity =
    (elevation + getFractalNoise(x * 3 + 40, y * 3, 4) * 0.5) / 1.5 + (crown - 0.5) * 0.05;
  const wood = scaleColor(FOREST, 0.65 + crown * 0.75);
  let color = mixColors(getFieldColor(x, y), wood, getSmoothStep(0.5, 0.515, woodDensity));
  color = mixColors(color, ROCK, getSmoothStep(0.68, 0.8, elevation));
  const roadDistance = Math.abs(getFractalNoise(x, y, 2) - ROAD_ELEVATION);
  color = mixColors(ROAD, color, getSmoothStep(0.001, 0.004, roadDistance));
  return mixColors(SAND, color, getSmoothStep(-0.004, 0.008, elevation - LAKE_ELEVATION));
}

function getPixelColor(x: number, y: number, lat: number, zoom: number): Rgb {
  const elevation = getFractalNoise(x, y, 7);
  const isLocal = zoom >= LOCAL_MIN_ZOOM;
  if (isLocal && elevation < LAKE_ELEVATION) {
    return mixColors(DEEP_WATER, SHALLOW_WATER, getSmoothStep(0.2, 0.38, elevation));
  }
  // Hill shading, lit from the north-west.
  const slope = elevation - getFractalNoise(x - 0.006, y - 0.006, 7);
  const color = isLocal ? getLocalColor(x, y, elevation) : getRegionalColor(x, y, elevation, lat);
  return scaleColor(color, 1 + slope * 30 * elevation);
}

function createTerrain(tile: Tile): ImageData {
  const featureSize = tile.zoom >= LOCAL_MIN_ZOOM ? LOCAL_FEATURE_SIZE : FEATURE_SIZE;
  const image = new ImageData(TILE_SIZE, TILE_SIZE);
  for (let row = 0; row < TILE_SIZE; row++) {
    const pixelY = tile.y * TILE_SIZE + row;
    const { lat } = unprojectPoint({ x: 0, y: pixelY / TILE_SIZE / 2 ** tile.zoom });
    for (let column = 0; column < TILE_SIZE; column++) {
      const pixelX = tile.x * TILE_SIZE + column;
      const color = getPixelColor(pixelX / featureSize, pixelY / featureSize, lat, tile.zoom);
      const offset = (row * TILE_SIZE + column) * 4;
      image.data[offset] = color[0];
      image.data[offset + 1] = color[1];
      image.data[offset + 2] = color[2];
      image.data[offset + 3] = 255;
    }
  }
  return image;
}

function drawSea(context: CanvasRenderingContext2D, land: Path2D): void {
  context.globalCompositeOperation = 'destination-in';
  context.fill(land);
  context.globalCompositeOperation = 'destination-over';
  context.strokeStyle = `rgb(${SHALLOW_WATER.join(' ')} / 0.2)`;
  context.lineJoin = 'round';
  for (const lineWidth of [2, 4, 7]) {
    context.lineWidth = lineWidth;
    context.stroke(land);
  }
  context.fillStyle = `rgb(${DEEP_WATER.join(' ')})`;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null.');
  return context;
}

/** Invented terrain inside real coastlines, in place of satellite imagery. */
export const getImagery = memoizeByTile((tile): HTMLCanvasElement => {
  const context = createCanvasContext(TILE_SIZE, TILE_SIZE);
  const landPath = tile.zoom < LOCAL_MIN_ZOOM ? getLandPath(tile) : null;
  if (landPath !== '') context.putImageData(createTerrain(tile), 0, 0);
  if (landPath !== null) drawSea(context, new Path2D(landPath));
  return context.canvas;
});
