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

export interface MarkerLabel {
  text: string;
  /** From the marker's center. */
  left: number;
  width: number;
}

interface LabelCandidate extends ScreenPoint {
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
function getLabelWidth(text: string): number {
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

/** Moves a label sideways to keep it on the screen, as long as it still lies under its marker. */
function getLabelShift(x: number, labelWidth: number, screenWidth: number): number {
  const halfWidth = labelWidth / 2;
  const shift = Math.max(halfWidth, Math.min(screenWidth - halfWidth, x)) - x;
  return Math.abs(shift) <= halfWidth ? Math.round(shift) : 0;
}

/** Returns, by id, the labels that cover no marker and no label of an earlier candidate. */
export function layoutLabels(
  candidates: readonly LabelCandidate[],
  screenWidth: number,
): Map<string, MarkerLabel> {
  const occupiedBoxes: Box[] = candidates.map(({ id, x, y }) => ({
    id,
    left: x - MARKER_RADIUS,
    top: y - MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
  }));
  const labelById = new Map<string, MarkerLabel>();
  for (const { id, text, x, y } of candidates) {
    const width = getLabelWidth(text);
    const left = getLabelShift(x, width, screenWidth) - width / 2;
    const box = { id, left: x + left, top: y + LABEL_OFFSET, width, height: LABEL_HEIGHT };
    if (text === '' || occupiedBoxes.some((other) => isOverlapping(box, other))) continue;
    occupiedBoxes.push(box);
    labelById.set(id, { text, left, width });
  }
  return labelById;
}
