import { buildWindow } from '../../../test/mapWindow';
import { getBounds } from '../geo/bounds';
import { createTourLine, selectLogbookParts } from './logbookLines';

const line = [
  { lat: 47, lon: 11 },
  { lat: 47.5, lon: 11.1 },
  { lat: 47, lon: 12 },
];
const overview = [line[0], line[2]];
const tourLine = createTourLine('tour', getBounds(line), {
  line: JSON.stringify(line),
  overview: JSON.stringify(overview),
});

test('a tour that is small on the screen is drawn from its overview', () => {
  expect(selectLogbookParts([tourLine], buildWindow(line[0], 4))[0].points).toEqual(overview);
});

test('a tour that is large on the screen is drawn in detail', () => {
  expect(selectLogbookParts([tourLine], buildWindow(line[0], 8))[0].points).toEqual(line);
});

test('a tour outside the window is not drawn', () => {
  expect(selectLogbookParts([tourLine], buildWindow({ lat: -30, lon: 140 }, 8))).toEqual([]);
});
