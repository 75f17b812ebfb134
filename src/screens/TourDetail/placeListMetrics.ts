import { MAX_FONT_SCALE, sizes, spacing, typography } from '../../config/theme';

export const TILE_SIZE = 42;
export const DRAG_HANDLE_WIDTH = sizes.touchTarget;

/** Rows have fixed heights, so that the list can scroll to a place that it has not yet rendered. */
export function getRowHeights(fontScale: number): { placeHeight: number; legHeight: number } {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const textHeight = (typography.row.lineHeight + typography.metadata.lineHeight) * scale;
  const placeHeight = Math.ceil(Math.max(TILE_SIZE, textHeight)) + spacing.md;
  const legTextHeight = Math.ceil(typography.caption.lineHeight * scale) + spacing.sm;
  // A place and its leg hold two touch targets, one above the other.
  return { placeHeight, legHeight: Math.max(legTextHeight, 2 * sizes.touchTarget - placeHeight) };
}
