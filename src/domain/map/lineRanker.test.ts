import { projectPoint } from '../geo/mercator';
import { createLineRanker } from './lineRanker';
import { rankLine } from './lines';

function buildPositions(length) {
  return Array.from({ length }, (_, index) => ({ lat: index / 1000, lon: Math.sin(index / 7) }));
}

test.each([0, 1, 2001])('a line of %i vertices is ranked as by rankLine', (length) => {
  const positions = buildPositions(length);

  expect(createLineRanker()('tour', positions)).toEqual(rankLine('tour', positions));
});

test.each([2002, 4001, 5000])('a line of %i vertices has one point for each', (length) => {
  const positions = buildPositions(length);

  expect(createLineRanker()('tour', positions).points).toEqual(positions.map(projectPoint));
});

test('a moved vertex is ranked as if the line were new', () => {
  const rankInSections = createLineRanker();
  const positions = buildPositions(5000);
  rankInSections('tour', positions);

  const moved = positions.map((position, index) =>
    index === 2000 ? { lat: 2, lon: 9 } : position,
  );

  expect(rankInSections('tour', moved)).toEqual(createLineRanker()('tour', moved));
});

test('an appended vertex leaves the earlier sections as they were', () => {
  const rankInSections = createLineRanker();
  const before = rankInSections('tour', buildPositions(5000));

  const after = rankInSections('tour', buildPositions(5001));

  expect(after.points[3000]).toBe(before.points[3000]);
});
