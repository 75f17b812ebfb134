import { sanitizeText } from '../text';
import { getSourceIndex, normalizeSearchText } from './normalize';

const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 140;

// A flag, or a character with its accents, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEMES =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\u0300-\u036F\u20E3\u3099\u309A\uFE0F\u{1F3FB}-\u{1F3FF}]|\u200D[^])*/gu;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns one flag for each code unit of `normalizedText`: whether it is part of a word. */
function getMatchFlags(normalizedText: string, words: readonly string[]): boolean[] {
  const flags = new Array<boolean>(normalizedText.length).fill(false);
  for (const word of words) {
    let index = normalizedText.indexOf(word);
    while (index >= 0) {
      flags.fill(true, index, index + word.length);
      index = normalizedText.indexOf(word, index + word.length);
    }
  }
  return flags;
}

/** Splits a short `text` at the occurrences of the normalised `words`, never inside a grapheme. */
export function splitAtMatches(text: string, words: readonly string[]): TextSegment[] {
  const flags = getMatchFlags(normalizeSearchText(text), words);
  if (!flags.includes(true)) return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  let start = 0;
  for (const grapheme of text.match(GRAPHEMES) ?? []) {
    const isAscii = grapheme.length === 1 && grapheme.charCodeAt(0) < 0x80;
    const end = start + (isAscii ? 1 : normalizeSearchText(grapheme).length);
    const isMatch = flags.slice(start, end).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += grapheme;
    else segments.push({ text: grapheme, isMatch });
    start = end;
  }
  return segments;
}

function getSnippetStart(text: string, matchIndex: number): number {
  if (matchIndex <= SNIPPET_LEAD_LENGTH) return 0;
  const earliestStart = matchIndex - SNIPPET_LEAD_LENGTH;
  return earliestStart + text.slice(earliestStart, matchIndex).search(/\s/) + 1;
}

/** Returns one line of `text` around the first of `words` that it contains, or null if none. */
export function createSnippet(text: string, words: readonly string[]): string | null {
  const normalizedText = normalizeSearchText(text);
  const word = words.find((candidate) => normalizedText.includes(candidate));
  if (word === undefined) return null;
  const start = getSnippetStart(text, getSourceIndex(text, normalizedText.indexOf(word)));
  const end = start + SNIPPET_LENGTH;
  // The cut can fall inside a surrogate pair.
  const excerpt = sanitizeText(text.slice(start, end)).replace(/\s+/g, ' ').trim();
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}
