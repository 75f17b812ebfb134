import { getWorldRect, getWorldSize, type Viewport } from '../../../src/domain/map/viewport';

export interface Tile {
  x: number;
  y: number;
  zoom: number;
}

export interface PositionedTile extends Tile {
  key: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

const MAX_CACHED_TILE_COUNT = 200;

/** The tiles of level `zoom` that cover `viewport`. Columns repeat, so that the world wraps. */
export function getVisibleTiles(viewport: Viewport, zoom: number): PositionedTile[] {
  const { minX, minY, maxX, maxY } = getWorldRect(viewport);
  const tileCount = 2 ** zoom;
  const worldSize = getWorldSize(viewport.camera.zoom);
  // Edges on whole pixels leave no seam between tiles.
  const getEdge = (index: number, min: number) => Math.round((index / tileCount - min) * worldSize);

  const tiles: PositionedTile[] = [];
  const rowEnd = Math.min(maxY, 1) * tileCount;
  for (let y = Math.max(0, Math.floor(minY * tileCount)); y < rowEnd; y++) {
    for (let column = Math.floor(minX * tileCount); column < maxX * tileCount; column++) {
      const left = getEdge(column, minX);
      const top = getEdge(y, minY);
      tiles.push({
        key: `${zoom}/${column}/${y}`,
        x: (column + tileCount) % tileCount,
        y,
        zoom,
        left,
        top,
        width: getEdge(column + 1, minX) - left,
        height: getEdge(y + 1, minY) - top,
      });
    }
  }
  return tiles;
}

export function memoizeByTile<Result>(render: (tile: Tile) => Result): (tile: Tile) => Result {
  const results = new Map<string, Result>();
  return (tile) => {
    const key = `${tile.zoom}/${tile.x}/${tile.y}`;
    if (results.size > MAX_CACHED_TILE_COUNT) results.clear();
    const result = results.get(key) ?? render(tile);
    results.set(key, result);
    return result;
  };
}
