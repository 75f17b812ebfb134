import { createRandom, pickItem, type Random } from '../../../bench/logbook/random';

const WIDTH = 1200;
const HEIGHTS = [900, 900, 1600];
const RIDGE_COUNT = 4;
const SUBDIVISION_COUNT = 6;

/** The top of the sky, the horizon, the land and the sun. */
const PALETTES = [
  ['#3C8FD6', '#D6EEF8', '#16405A', '#FFFFFF'],
  ['#5B4B9A', '#FFB787', '#2A1E3F', '#FFF1C9'],
  ['#1E3F73', '#9CC3E6', '#0E2238', '#EAF4FF'],
  ['#4FA9B8', '#F3F0D2', '#173F33', '#FFFBE6'],
  ['#C9587A', '#FFD9A0', '#43243C', '#FFF8E1'],
  ['#6F8FAF', '#E9EFF3', '#24343F', '#FFFFFF'],
] as const;

function hashText(text: string): number {
  return [...text].reduce((hash, character) => Math.imul(hash, 31) + character.charCodeAt(0), 0);
}

/** Returns the heights of a mountain ridge, from 0 to about 1, by midpoint displacement. */
function generateRidge(random: Random): number[] {
  let heights = [random(), random(), random()];
  for (let level = 0; level < SUBDIVISION_COUNT; level++) {
    heights = heights.flatMap((height, index, all) => {
      const next = all[index + 1];
      if (next === undefined) return height;
      return [height, (height + next) / 2 + (random() - 0.5) * 0.55 ** level];
    });
  }
  return heights;
}

/** Returns an SVG data URI of mountains above a lake, the same for the same `assetId`. */
export function drawLandscape(assetId: string): string {
  const random = createRandom(hashText(assetId));
  const [skyColor, horizonColor, landColor, sunColor] = pickItem(random, PALETTES);
  const height = pickItem(random, HEIGHTS);
  const shoreY = height * (0.62 + random() * 0.1);
  const sun = `cx="${WIDTH * (0.25 + random() * 0.5)}" cy="${shoreY * (0.3 + random() * 0.2)}"`;

  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => {
    const peakHeight = 400 * (1 - index / RIDGE_COUNT) ** 1.3;
    const points = generateRidge(random).map((value, step, all) => {
      const y = shoreY - peakHeight * Math.max(0.05, 0.35 + value * 0.65);
      return `${Math.round((step / (all.length - 1)) * WIDTH)},${Math.round(y)}`;
    });
    const outline = `points="0,${shoreY} ${points.join(' ')} ${WIDTH},${shoreY}"`;
    return `<polygon ${outline} fill="${horizonColor}"/>
      <polygon ${outline} fill="${landColor}" opacity="${0.3 + (0.7 * index) / (RIDGE_COUNT - 1)}"/>`;
  });

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" viewBox="0 0 ${WIDTH} ${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${skyColor}"/><stop offset="0.8" stop-color="${horizonColor}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop offset="0.14" stop-color="${sunColor}"/>
      <stop offset="0.17" stop-color="${sunColor}" stop-opacity="0.4"/>
      <stop offset="1" stop-color="${sunColor}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${WIDTH}" height="${height}" fill="${skyColor}"/>
    <g id="scene">
      <rect width="${WIDTH}" height="${shoreY}" fill="url(#sky)"/>
      <circle ${sun} r="260" fill="url(#glow)"/>
      ${ridges.join('')}
    </g>
    <use href="#scene" transform="translate(0 ${2 * shoreY}) scale(1 -1)" opacity="0.6"/>
    <rect y="${shoreY}" width="${WIDTH}" height="${height}" fill="${landColor}" opacity="0.25"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
