import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ImportError } from './ImportError';

function decodeText(bytes: Uint8Array): string {
  // Without `fatal`, a legacy encoding would import with every accented letter replaced.
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
  try {
    // `stream` drops a last character that is cut in two, so the file is reported as incomplete.
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new ImportError(
      'This file isn’t UTF-8 text. Choose a Wendlog export or an unzipped .gpx file, or save it again as UTF-8.',
    );
  }
}

function describeSyntaxError(text: string): string {
  if (text === '') return 'This file is empty.';
  if (!text.startsWith('{'))
    return 'This isn’t JSON or GPX. Choose a Wendlog export or a .gpx file.';
  return text.endsWith('}')
    ? 'This file is damaged or incomplete: it isn’t valid JSON. Export or download it again.'
    : 'This file is incomplete: it ends in the middle of its JSON. Export or download it again.';
}

export function readJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(describeSyntaxError(text.trim()));
  }
}
