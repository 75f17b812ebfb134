import type { LatLon } from '../geo/coordinates';
import { rankLine, type RankedLine } from './lines';

/** The ends of a section are drawn at every zoom: 25 vertices for a line of 50,000. */
const SECTION_LENGTH = 2000;

function arePositionsEqual(left: readonly LatLon[], right: readonly LatLon[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ lat, lon }, index) => lat === right[index]!.lat && lon === right[index]!.lon)
  );
}

/**
 * Returns a `rankLine` that ranks a line in sections, and reuses those that are as in its previous
 * call. A recorded fix then costs the sections from the fix on, not the whole route.
 */
export function createLineRanker(): typeof rankLine {
  let sections: RankedLine[] = [];
  return (tourId, positions) => {
    const sectionCount = Math.max(1, Math.ceil((positions.length - 1) / SECTION_LENGTH));
    sections = Array.from({ length: sectionCount }, (_, index) => {
      const start = index * SECTION_LENGTH;
      // A section shares its last vertex with the next one.
      const sectionPositions = positions.slice(start, start + SECTION_LENGTH + 1);
      const previous = sections[index];
      const isUnchanged = previous && arePositionsEqual(previous.positions, sectionPositions);
      return isUnchanged ? previous : rankLine(tourId, sectionPositions);
    });

    const ranks = new Float64Array(positions.length);
    sections.forEach((section, index) => ranks.set(section.ranks, index * SECTION_LENGTH));
    const points = sections.flatMap((section, index) => section.points.slice(index > 0 ? 1 : 0));
    return { tourId, positions, points, ranks };
  };
}
