import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { COLLECTIONS } from '../../domain/records';
import { createCheckpoint, type TaskOptions } from '../progress';
import { ImportError } from './ImportError';
import { createJsonParser } from './jsonParser';

const CHUNK_BYTE_COUNT = 128 * 1024;

function decodeChunk(decoder: InstanceType<typeof TextDecoder>, bytes: Uint8Array): string {
  try {
    // `stream` holds back a character that is cut in two. A file that ends so reads as incomplete.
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

/** Reads in chunks: as one string, a large file would block for seconds and take twice its size. */
export async function readJson(bytes: Uint8Array, options: TaskOptions): Promise<unknown> {
  // Without `fatal`, a legacy encoding would import with every accented letter replaced.
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
  const parser = createJsonParser(COLLECTIONS);
  const checkpoint = createCheckpoint(bytes.length, options);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTE_COUNT);
    parser.write(decodeChunk(decoder, chunk));
    await checkpoint(chunk.length);
  }
  try {
    return parser.end();
  } catch {
    throw new ImportError(describeSyntaxError(parser.getOutline().trim()));
  }
}
