import { LIMITS } from '../schemas';
import { sanitizeText, truncateText } from '../text';

const FORBIDDEN_XML_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;

/** Removes the characters that XML 1.0 cannot hold, even as a character reference. */
export function sanitizeXmlText(text: string): string {
  return sanitizeText(text).replace(FORBIDDEN_XML_CHARACTERS, '');
}

/** A name is one line. */
export function toName(text: string): string {
  return truncateText(text.replace(/\s*\n\s*/g, ' '), LIMITS.name);
}

/** Many devices write the same text as the name, the description and the comment. */
export function toNotes(texts: readonly string[], name: string): string {
  const paragraphs = [...new Set(texts)].filter((text) => text !== '' && text !== name);
  return truncateText(paragraphs.join('\n\n'), LIMITS.notes);
}
