import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportError } from '../ImportError';

const HEAD_BYTE_COUNT = 1024;
const DECLARED_ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;

function decodeHead(bytes: Uint8Array): string {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  return decoder.decode(bytes.subarray(0, HEAD_BYTE_COUNT));
}

/** The content decides, since a file from another app often arrives without its extension. */
export function isXml(bytes: Uint8Array): boolean {
  return decodeHead(bytes).trimStart().startsWith('<');
}

function getXmlEncoding(bytes: Uint8Array): string {
  const label = getBOMEncoding(bytes) ?? DECLARED_ENCODING_PATTERN.exec(decodeHead(bytes))?.[1];
  const encoding = normalizeEncoding(label ?? 'utf-8');
  if (encoding && encoding !== 'replacement') return encoding;
  throw new ImportError(`This file uses the encoding “${label}”. Save it again as UTF-8.`);
}

/** Returns a function that decodes consecutive chunks of `bytes`. */
export function createXmlDecoder(bytes: Uint8Array): (chunk: Uint8Array) => string {
  const encoding = getXmlEncoding(bytes);
  const decoder = new TextDecoder(encoding, { fatal: true });
  return (chunk) => {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new ImportError(
        `This file’s text isn’t valid ${encoding.toUpperCase()}. Export it again, or save it as UTF-8.`,
      );
    }
  };
}
