// With the `u` flag a surrogate pair is one code point, so the range matches lone surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Removes NUL and lone surrogates, which neither UTF-8 nor PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function truncateText(text: string, maxCodePointCount: number): string {
  if (text.length <= maxCodePointCount) return text;
  return Array.from(text).slice(0, maxCodePointCount).join('');
}
