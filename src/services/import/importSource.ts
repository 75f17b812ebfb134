import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Connection } from '../../db/database';
import type { IncomingFile } from '../../device/files';
import type { ExportFile } from '../../domain/records';
import { getPhaseOptions, type TaskOptions } from '../progress';
import { decodeQrPayload } from '../qrPayload';
import { ImportError } from './ImportError';
import { previewImport, type ImportPreview } from './importPreview';
import { checkFileSize, parseImportFile } from './parseImportFile';

const PARSE_SHARE = 0.8;

/** Messengers put these around text that was sent as code. */
const CODE_FENCES = /^```(json)?|```$/g;

export interface ImportSource {
  /** A pasted payload counts as `qr`, and pasted JSON as `text`. */
  kind: 'file' | 'text' | 'qr';
  title: string;
  /** Called once. */
  readBytes(): Promise<Uint8Array>;
}

export function createFileSource(file: IncomingFile): ImportSource {
  return {
    kind: 'file',
    title: file.name,
    async readBytes() {
      try {
        checkFileSize(file.sizeBytes);
        return await file.readBytes();
      } finally {
        file.dispose();
      }
    },
  };
}

/** Returns null if `text` is not a payload, as with someone else's code. */
export function createQrSource(text: string): ImportSource | null {
  const bytes = decodeQrPayload(text);
  return bytes && { kind: 'qr', title: 'Shared tour', readBytes: async () => bytes };
}

export function createPastedSource(pastedText: string): ImportSource {
  const text = pastedText.trim().replace(CODE_FENCES, '').trim();
  return (
    createQrSource(text) ?? {
      kind: 'text',
      title: 'Pasted text',
      async readBytes() {
        if (text.startsWith('{')) return utf8fromStringLoose(text);
        throw new ImportError(
          'The copied text is neither a Wendlog export nor the whole text of a QR code.',
        );
      },
    }
  );
}

type LoadOptions = TaskOptions & { createId: () => string };

/** A function of its own, so that the bytes are released before the preview is built. */
async function parseSource(source: ImportSource, options: LoadOptions): Promise<ExportFile> {
  return parseImportFile(await source.readBytes(), options);
}

export async function loadImportPreview(
  connection: Connection,
  source: ImportSource,
  options: LoadOptions,
): Promise<ImportPreview> {
  const parseOptions = { ...options, ...getPhaseOptions(options, 0, PARSE_SHARE) };
  const file = await parseSource(source, parseOptions);
  return previewImport(connection, file, getPhaseOptions(options, PARSE_SHARE, 1));
}
