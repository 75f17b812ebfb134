import { splitIntoRegions } from './regions';

const MAP_WIDTH = 390;
const ALPS = { south: 45, west: 6, north: 48, east: 13 };
const NORWAY = { south: 58, west: 5, north: 71, east: 26 };
const FIJI = { south: -19, west: 177, north: -16, east: 179 };
const LONDON_TO_SYDNEY = { south: -34, west: 0, north: 60, east: 151 };

function getRegionBoxes(boxes) {
  return splitIntoRegions(boxes, MAP_WIDTH).map((region) => region.boxes);
}

test('the region with the most boxes comes first', () => {
  expect(getRegionBoxes([FIJI, ALPS, NORWAY])).toEqual([[ALPS, NORWAY], [FIJI]]);
});

test('a box that is wider than the map is a region of its own', () => {
  expect(getRegionBoxes([LONDON_TO_SYDNEY, ALPS])).toEqual([[ALPS], [LONDON_TO_SYDNEY]]);
});

test('no boxes give no regions', () => {
  expect(getRegionBoxes([])).toEqual([]);
});
