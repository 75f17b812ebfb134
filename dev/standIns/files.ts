import type { Files, IncomingFile } from '../../src/device/files';
import { registerControls } from '../controls';

const openedFilesByUri = new Map<string, File>();
const listeners = new Set<(uri: string) => void>();
let downloadUrls: string[] = [];

function toIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    dispose: () => undefined,
  };
}

function chooseBrowserFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function chooseBrowserFile(accept = ''): Promise<File | null> {
  return (await chooseBrowserFiles({ accept }))[0] ?? null;
}

/** The browser's file chooser stands in for the picker, and a download for the share sheet. */
export const previewFiles: Files = {
  async pickFiles() {
    return (await chooseBrowserFiles({ multiple: true })).map(toIncomingFile);
  },

  openFile(uri) {
    const file = openedFilesByUri.get(uri);
    if (!file) throw new Error(`No file was opened under the URI ${uri}`);
    return toIncomingFile(file);
  },

  subscribeToOpenedFiles(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  createFile(name, { mimeType }) {
    const chunks: string[] = [];
    return {
      append: (text) => void chunks.push(text),
      async share() {
        const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        downloadUrls.push(href);
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
    };
  },

  deleteOutgoingFiles() {
    downloadUrls.forEach((url) => URL.revokeObjectURL(url));
    downloadUrls = [];
  },
};

registerControls('Files', {
  openFileFromOtherApp: {
    label: 'Open a file from another app',
    async run(argument) {
      const given = argument as { name: string; text: string } | undefined;
      const file = given ? new File([given.text], given.name) : await chooseBrowserFile();
      if (!file) return;
      const uri = `file:///inbox/${openedFilesByUri.size}`;
      openedFilesByUri.set(uri, file);
      listeners.forEach((listener) => listener(uri));
    },
  },
});
