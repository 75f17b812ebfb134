const NON_ASCII_CHARACTERS = /[\u0080-\u{10FFFF}]/gu;

const IGNORED_RANGES: [first: number, last: number][] = [
  [0x00ad, 0x00ad], // Soft hyphen
  [0x0300, 0x036f], // Latin, Greek and Cyrillic accents
  [0x0591, 0x05bd], // Hebrew vowel points
  [0x064b, 0x065f], // Arabic vowel marks
  [0x200b, 0x200f], // Zero-width and direction marks
  [0xfe00, 0xfe0f], // Variation selectors
];

// Characters that Unicode does not decompose into what people type for them.
// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ŋ: 'n',
  ŧ: 't', ς: 'σ',
  '‘': "'", '’': "'", '‚': "'", 'ʻ': "'", 'ʼ': "'", '´': "'", '′': "'",
  '“': '"', '”': '"', '„': '"',
  '‐': '-', '–': '-', '—': '-',
};

// On Hermes, `normalize` calls into the operating system, so each character is folded only once.
const foldedCharacters = new Map<string, string>();

function isIgnored(character: string): boolean {
  const code = character.charCodeAt(0);
  return IGNORED_RANGES.some(([first, last]) => code >= first && code <= last);
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = Array.from(REPLACEMENTS[character] ?? character.normalize('NFKD').toLowerCase())
      .filter((part) => !isIgnored(part))
      .map((part) => REPLACEMENTS[part] ?? part)
      .join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Removes case, accents and the style of apostrophes. Each character is folded without regard to
 * its neighbours, so that an index in the result can be mapped back. The search index stores this
 * form: a change here needs a rebuild of the index.
 */
export function normalizeSearchText(text: string): string {
  return text.replace(NON_ASCII_CHARACTERS, foldCharacter).replaceAll('`', "'").toLowerCase();
}

/** Returns the distinct normalised words of `query`, longest (so probably rarest) first. */
export function getSearchWords(query: string): string[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return [...new Set(words)].sort((a, b) => b.length - a.length);
}

/** Returns the index in `text` of the character that is at `normalizedIndex` once normalised. */
export function getSourceIndex(text: string, normalizedIndex: number): number {
  let offset = 0;
  for (const { 0: character, index } of text.matchAll(NON_ASCII_CHARACTERS)) {
    const foldedStart = index - offset;
    if (normalizedIndex < foldedStart) break;
    const foldedLength = foldCharacter(character).length;
    if (normalizedIndex < foldedStart + foldedLength) return index;
    offset += character.length - foldedLength;
  }
  return normalizedIndex + offset;
}
