import type { LatLon } from './coordinates';
import { projectPoint, type WorldPoint } from './mercator';

interface Span {
  firstIndex: number;
  lastIndex: number;
  maxRank: number;
}

function findFarthestVertex(
  points: WorldPoint[],
  { firstIndex, lastIndex }: Span,
): { index: number; distance: number } {
  const { x: startX, y: startY } = points[firstIndex]!;
  const deltaX = points[lastIndex]!.x - startX;
  const deltaY = points[lastIndex]!.y - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  // Starting from the middle keeps the recursion balanced on a straight or stationary stretch.
  let farthestIndex = (firstIndex + lastIndex) >> 1;
  let maxSquaredDistance = 0;
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const point = points[index]!;
    const x = point.x - startX;
    const y = point.y - startY;
    const projection = (x * deltaX + y * deltaY) / squaredLength;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const offsetX = x - fraction * deltaX;
    const offsetY = y - fraction * deltaY;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return { index: farthestIndex, distance: Math.sqrt(maxSquaredDistance) };
}

/**
 * Returns, for each vertex, the largest Douglas-Peucker tolerance (in world units) that keeps it.
 * Simplifying to any tolerance or vertex count is then a filter. Both ends rank `Infinity`.
 */
export function rankVertices(points: WorldPoint[]): Float64Array {
  const ranks = new Float64Array(points.length).fill(Infinity);
  const spans: Span[] = [{ firstIndex: 0, lastIndex: points.length - 1, maxRank: Infinity }];
  for (let span = spans.pop(); span; span = spans.pop()) {
    if (span.lastIndex - span.firstIndex < 2) continue;
    const { index, distance } = findFarthestVertex(points, span);
    // A vertex ranks just below the one that split its span, so that a cut-off never hits a tie.
    const rank = Math.min(distance, span.maxRank * (1 - 1e-9));
    ranks[index] = rank;
    spans.push({ firstIndex: span.firstIndex, lastIndex: index, maxRank: rank });
    spans.push({ firstIndex: index, lastIndex: span.lastIndex, maxRank: rank });
  }
  return ranks;
}

/** Keeps the most significant vertices of a line whose longitudes are unwrapped. */
export function simplifyLine(points: LatLon[], maxVertexCount: number): LatLon[] {
  if (points.length <= maxVertexCount) return points;
  const ranks = rankVertices(points.map(projectPoint));
  const highestDroppedRank = ranks.slice().sort()[points.length - maxVertexCount - 1]!;
  return points.filter((_, index) => ranks[index]! > highestDroppedRank);
}
