import { colors } from './theme';

export const mapColors = {
  land: colors.mapLand,
  water: colors.mapWater,
  road: colors.mapRoad,
  border: '#36425E',
  park: '#1C2D33',
  label: colors.textSecondary,
  casing: '#0B0F19',
  dot: colors.white,
  halo: 'rgba(127, 255, 0, 0.38)',
  scrim: 'rgba(11, 13, 26, 0.92)',
  scrimEnd: 'rgba(11, 13, 26, 0)',
} as const;

/** How far a line's casing extends on each side, in points. */
export const CASING_WIDTH = 1.5;
export const DOT_RADIUS = 3;

function createColorRule(featureType: string, elementType: string, color: string) {
  return { featureType, elementType, stylers: [{ color }] };
}

/** The standard map, in the JSON style format of Google Maps. Later rules override earlier ones. */
export const STANDARD_MAP_STYLE = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('all', 'labels.text.fill', mapColors.label),
  createColorRule('all', 'labels.text.stroke', mapColors.water),
  createColorRule('administrative', 'geometry.stroke', mapColors.border),
  createColorRule('poi.park', 'geometry', mapColors.park),
  createColorRule('road', 'geometry', mapColors.road),
  createColorRule('transit.line', 'geometry', mapColors.road),
  createColorRule('water', 'geometry', mapColors.water),
  {
    featureType: 'all',
    elementType: 'labels.icon',
    stylers: [{ saturation: -100, lightness: -40 }],
  },
];
