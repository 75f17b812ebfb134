import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { applyAlpha, getContrastRatio, getGlyphColor, getLegibleColor } from './colorMath';
import { COLOR_GROUPS, getColorName } from './palette';
import { SYMBOL_GROUPS } from './symbolGroups';
import { getSymbolIcon, PLACE_KIND_INFO, SUGGESTED_SYMBOLS, TOUR_TYPE_INFO } from './symbols';
import { colors } from './theme';

const symbols = SYMBOL_GROUPS.flatMap((group) => Object.keys(group.labels));
const namedColors = COLOR_GROUPS.flatMap((group) => group.colors);

test('the catalogue has at least 150 distinct symbols', () => {
  expect(new Set(symbols).size).toBe(symbols.length);
  expect(symbols.length).toBeGreaterThanOrEqual(150);
});

test('every symbol has a glyph', () => {
  expect(symbols.filter((symbol) => !(symbol in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

test('every default and suggested symbol is in the catalogue', () => {
  const categories = [...Object.values(TOUR_TYPE_INFO), ...Object.values(PLACE_KIND_INFO)];
  const expected = [...categories.map((category) => category.icon), ...SUGGESTED_SYMBOLS];

  expect(symbols).toEqual(expect.arrayContaining(expected));
});

test.each(['mappin.circle', 'constructor'])('the unknown symbol %s draws as a pin', (symbol) => {
  expect(getSymbolIcon(symbol)).toBe('map-marker');
});

test('the catalogue has at least 36 colours with distinct names and values', () => {
  expect(new Set(namedColors.map((color) => color.name)).size).toBe(namedColors.length);
  expect(new Set(namedColors.map((color) => color.value)).size).toBe(namedColors.length);
  expect(namedColors.length).toBeGreaterThanOrEqual(36);
});

test('every named colour has a contrast of 3:1 with the map', () => {
  expect(namedColors.filter(({ value }) => getContrastRatio(value, colors.mapLand) < 3)).toEqual(
    [],
  );
});

test('getColorName ignores case', () => {
  expect(getColorName('#ef4444')).toBe('Red');
});

test.each([
  ['#FACC15', colors.onAccent],
  ['#1E3A8A', colors.white],
  ['#fff', colors.onAccent],
])('getGlyphColor on %s is %s', (fillColor, expected) => {
  expect(getGlyphColor(fillColor)).toBe(expected);
});

test.each(['#000', '#000080', '#EF4444'])('getLegibleColor makes %s legible as text', (color) => {
  expect(getContrastRatio(getLegibleColor(color), colors.raised)).toBeGreaterThanOrEqual(4.5);
});

test('getLegibleColor keeps the hue of red', () => {
  expect(getLegibleColor('#EF4444')).toBe('#f15757');
});

test('getLegibleColor keeps a colour that is already legible', () => {
  expect(getLegibleColor('#FB923C')).toBe('#FB923C');
});

test('applyAlpha keeps the channels', () => {
  expect(applyAlpha('#22D3EE', 0.5)).toBe('rgba(34, 211, 238, 0.5)');
});
