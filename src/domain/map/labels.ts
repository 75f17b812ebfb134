import type { ScreenPoint } from './viewport';

export const LABEL_HEIGHT = 16;
/** From the marker's center to the top of its label. */
export const LABEL_OFFSET = 18;
const MARKER_RADIUS = 16;
const MAX_LABEL_WIDTH = 132;
const LABEL_PADDING = 10;
const CHARACTER_WIDTH = { narrow: 7.2, capital: 9, wide: 13 };
/** CJK scripts and emoji begin here. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

export interface LabelCandidate extends ScreenPoint {
  id: string;
  text: string;
}

interface Box {
  id: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

function getCharacterWidth(character: string): number {
  if (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT) return CHARACTER_WIDTH.wide;
  return character === character.toLowerCase() ? CHARACTER_WIDTH.narrow : CHARACTER_WIDTH.capital;
}

/** An estimate for bold 12 pt text, because a marker's size must be known before its layout. */
export function getLabelWidth(text: string): number {
  const textWidth = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.min(MAX_LABEL_WIDTH, Math.ceil(textWidth) + LABEL_PADDING);
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.id !== second.id &&
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Returns the ids whose label covers no marker and no label of an earlier candidate. */
export function selectLabelIds(candidates: readonly LabelCandidate[]): Set<string> {
  const occupiedBoxes: Box[] = candidates.map(({ id, x, y }) => ({
    id,
    left: x - MARKER_RADIUS,
    top: y - MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
  }));
  const labelIds = new Set<string>();
  for (const { id, text, x, y } of candidates) {
    const width = getLabelWidth(text);
    const box = { id, left: x - width / 2, top: y + LABEL_OFFSET, width, height: LABEL_HEIGHT };
    if (text === '' || occupiedBoxes.some((other) => isOverlapping(box, other))) continue;
    occupiedBoxes.push(box);
    labelIds.add(id);
  }
  return labelIds;
}
