import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { Files, IncomingFile } from '../files';

const FILE_URI_PATTERN = /^(file|content):\/\//;

function getOutgoingDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

/** iOS copies a file opened from another app into Documents/Inbox, which it never empties. */
function isInboxCopy(file: File): boolean {
  // The URI that iOS hands over may reach the same directory through /private.
  const normalizeUri = (uri: string): string =>
    uri.replace('///private/', '///').replace(/\/$/, '');
  const inbox = new Directory(Paths.document, 'Inbox');
  return normalizeUri(file.uri).startsWith(`${normalizeUri(inbox.uri)}/`);
}

function toIncomingFile(file: File, name: string, isCopy: boolean): IncomingFile {
  return {
    name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    dispose() {
      if (isCopy && file.exists) file.delete();
    },
  };
}

export const phoneFiles: Files = {
  async pickFiles() {
    // No type filter: Android's providers label downloaded JSON and GPX as text, binary or nothing.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, multiple: true });
    return (assets ?? []).map((asset) => toIncomingFile(new File(asset.uri), asset.name, true));
  },

  openFile(uri) {
    const file = new File(uri);
    return toIncomingFile(file, file.name, isInboxCopy(file));
  },

  subscribeToOpenedFiles(listener) {
    let isSubscribed = true;
    function handleUrl(url: string | null): void {
      if (isSubscribed && url && FILE_URI_PATTERN.test(url)) listener(url);
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  createFile(name, { mimeType, uti }) {
    const file = new File(getOutgoingDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    return {
      append: (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name }),
    };
  },

  deleteOutgoingFiles() {
    const directory = getOutgoingDirectory();
    if (directory.exists) directory.delete();
  },
};
