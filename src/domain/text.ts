// No `u` flag: Babel rewrites such a pattern into one that also consumes the preceding character.
const PAIRS_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Removes NUL and lone surrogates, which neither UTF-8 nor PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replace(PAIRS_OR_UNSTORABLE, '$1');
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function truncateText(text: string, maxCodePointCount: number): string {
  if (text.length <= maxCodePointCount) return text;
  return Array.from(text).slice(0, maxCodePointCount).join('');
}
