import type { Files, IncomingFile } from '../../src/device/files';

export function buildIncomingFile(name: string, text: string): IncomingFile {
  const bytes = new Uint8Array(Buffer.from(text));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes, dispose: () => undefined };
}

export function createFakeFiles() {
  const listeners = new Set<(uri: string) => void>();
  const openedFilesByUri = new Map<string, IncomingFile>();
  let pickedFiles: IncomingFile[] = [];

  /** The files in the cache, as the chunks in which they were written. */
  const outgoingChunksByName = new Map<string, string[]>();
  const sharedFiles: { name: string; mimeType: string; text: string }[] = [];

  const files: Files = {
    pickFiles: async () => pickedFiles,
    openFile(uri) {
      const file = openedFilesByUri.get(uri);
      if (!file) throw new Error(`No file was opened under the URI ${uri}`);
      return file;
    },
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    createFile(name, { mimeType }) {
      const chunks: string[] = [];
      outgoingChunksByName.set(name, chunks);
      return {
        append: (text) => void chunks.push(text),
        share: async () => void sharedFiles.push({ name, mimeType, text: chunks.join('') }),
      };
    },
    deleteOutgoingFiles: () => outgoingChunksByName.clear(),
  };

  return {
    ...files,
    outgoingChunksByName,
    sharedFiles,
    setPickedFiles(...incomingFiles: IncomingFile[]) {
      pickedFiles = incomingFiles;
    },
    openFromOtherApp(file: IncomingFile) {
      const uri = `file:///inbox/${openedFilesByUri.size}`;
      openedFilesByUri.set(uri, file);
      listeners.forEach((listener) => listener(uri));
    },
  };
}
