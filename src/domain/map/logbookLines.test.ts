import { buildWindow } from '../../../test/mapWindow';
import { getBounds } from '../geo/bounds';
import { createTourLine, selectDetailedTourIds, selectLogbookParts } from './logbookLines';

const line = [
  { lat: 47, lon: 11 },
  { lat: 47.5, lon: 11.1 },
  { lat: 47, lon: 12 },
];
const overview = [line[0], line[2]];
const tourLine = createTourLine('tour', getBounds(line), JSON.stringify(overview));
const closeWindow = buildWindow(line[0], 8);
const farWindow = buildWindow({ lat: -30, lon: 140 }, 8);

function getDrawnPoints(details) {
  return selectLogbookParts([tourLine], details, closeWindow)[0].points;
}

test('a tour that is small on the screen needs no detail', () => {
  expect(selectDetailedTourIds([tourLine], buildWindow(line[0], 4))).toEqual([]);
});

test('a tour that is large on the screen needs its detail', () => {
  expect(selectDetailedTourIds([tourLine], closeWindow)).toEqual(['tour']);
});

test('a tour outside the window needs no detail', () => {
  expect(selectDetailedTourIds([tourLine], farWindow)).toEqual([]);
});

test('a tour whose detail is not loaded is drawn from its overview', () => {
  expect(getDrawnPoints({})).toEqual(overview);
});

test('a tour is drawn from the latest version of its detail', () => {
  getDrawnPoints({ tour: JSON.stringify(line.slice(1)) });

  expect(getDrawnPoints({ tour: JSON.stringify(line) })).toEqual(line);
});

test('a tour outside the window is not drawn', () => {
  expect(selectLogbookParts([tourLine], {}, farWindow)).toEqual([]);
});
