import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { IncomingFile } from '../../device/files';
import { decodeQrPayload } from '../qrPayload';
import { ImportError } from './ImportError';
import { checkFileSize } from './parseImportFile';

/** Messengers put these around text that was sent as code. */
const CODE_FENCES = /^```(json)?|```$/g;

export interface ImportSource {
  /** A pasted payload counts as `qr`, and pasted JSON as `text`. */
  kind: 'file' | 'text' | 'qr';
  title: string;
  /** Called once. */
  readBytes(): Promise<Uint8Array>;
  /** Called once, whether or not the source was read. */
  dispose?(): void;
}

export function createFileSource(file: IncomingFile): ImportSource {
  return {
    kind: 'file',
    title: file.name,
    async readBytes() {
      checkFileSize(file.sizeBytes);
      return file.readBytes();
    },
    dispose: () => file.dispose(),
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
