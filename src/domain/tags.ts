import { sanitizeText } from './text';

function isSameTag(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/**
 * Appends the comma-separated tags in `text`. A tag that differs from one of `knownTags` only in
 * case takes that spelling, so that the filter offers it once.
 */
export function addTags(tags: string[], text: string, knownTags: string[]): string[] {
  const nextTags = [...tags];
  for (const part of sanitizeText(text).split(',')) {
    const tag = part.trim().replace(/\s+/g, ' ');
    if (tag === '' || nextTags.some((other) => isSameTag(other, tag))) continue;
    nextTags.push(knownTags.find((other) => isSameTag(other, tag)) ?? tag);
  }
  return nextTags;
}

/** The `knownTags` that contain `text` and are not among `tags`. */
export function suggestTags(tags: string[], text: string, knownTags: string[]): string[] {
  const query = text.trim().toLowerCase();
  return knownTags.filter(
    (tag) => tag.toLowerCase().includes(query) && !tags.some((other) => isSameTag(other, tag)),
  );
}
