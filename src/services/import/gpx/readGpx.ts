import { SaxesParser } from 'saxes';

import { createGpxTexts, type GpxDocument } from '../../../domain/gpx/gpxDocument';
import { truncateText } from '../../../domain/text';
import { createCheckpoint, type TaskOptions } from '../../progress';
import { ImportError } from '../ImportError';
import { createRootReader, type ElementReader } from './gpxElements';
import { createXmlDecoder } from './xmlEncoding';

const CHUNK_BYTE_COUNT = 32_768;
const MAX_QUOTED_NAME_LENGTH = 40;

/** All points are held in memory until they are imported. */
export const MAX_POINT_COUNT = 500_000;

/** Errors of saxes that leave the structure certain. An entity stays in the text as `&name;`. */
const HARMLESS_XML_ERRORS = new Set([
  'undefined entity.',
  'malformed character entity.',
  'disallowed character.',
  'text data outside of root node.',
  'an XML declaration must be at the start of the document.',
]);

function countPoints({ places, tracks, routes }: GpxDocument): number {
  return tracks.concat(routes).reduce((sum, track) => sum + track.points.length, places.length);
}

function openRoot(name: string, document: GpxDocument): ElementReader {
  if (name === 'gpx') return createRootReader(document);
  const quotedName = truncateText(name, MAX_QUOTED_NAME_LENGTH);
  throw new ImportError(`This isn’t a GPX file: it starts with <${quotedName}>. Export it as GPX.`);
}

function createParser(document: GpxDocument): SaxesParser<{ xmlns: false }> {
  // Namespaces are not resolved, because real files omit or misspell their declarations.
  const parser = new SaxesParser({ xmlns: false, position: false });
  const readers: (ElementReader | undefined)[] = [];
  let textReader: ElementReader | undefined;
  let text = '';

  function appendText(chunk: string): void {
    if (textReader) text += chunk;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const reader =
      readers.length === 0
        ? openRoot(name, document)
        : readers[readers.length - 1]?.openChild?.(name, tag.attributes, parser.line);
    readers.push(reader);
    if (reader?.setText) textReader = reader;
  });
  parser.on('closetag', () => {
    const reader = readers.pop();
    if (!reader?.setText) return;
    reader.setText(text);
    textReader = undefined;
    text = '';
  });
  parser.on('error', ({ message }) => {
    if (HARMLESS_XML_ERRORS.has(message)) return;
    throw new ImportError(
      message.startsWith('unclosed tag')
        ? 'This file is incomplete or damaged: its XML stops before the end. Export or download it again.'
        : `This file is damaged: its XML has an error on line ${parser.line}. Export or download it again.`,
    );
  });
  return parser;
}

/** Streams the XML, so that neither the whole text nor a tree of elements is ever in memory. */
export async function readGpx(bytes: Uint8Array, options: TaskOptions): Promise<GpxDocument> {
  const document: GpxDocument = { ...createGpxTexts(), places: [], tracks: [], routes: [] };
  const decodeChunk = createXmlDecoder(bytes);
  const parser = createParser(document);
  const checkpoint = createCheckpoint(bytes.length, options);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTE_COUNT);
    parser.write(decodeChunk(chunk));
    if (countPoints(document) > MAX_POINT_COUNT) {
      const limit = MAX_POINT_COUNT.toLocaleString('en-GB');
      throw new ImportError(`This file has more than ${limit} points. Export it in several parts.`);
    }
    await checkpoint(chunk.length);
  }
  parser.close();
  return document;
}
