import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { phoneFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JSON_TYPE = { mimeType: 'application/json', uti: 'public.json' };

function writeFile(...path: ConstructorParameters<typeof File>) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write('{}');
  return file;
}

async function shareChunks(...chunks: string[]) {
  const file = phoneFiles.createFile('tour.json', JSON_TYPE);
  chunks.forEach((chunk) => file.append(chunk));
  await file.share();
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('the share sheet receives the appended chunks with their type', async () => {
  const sharedFile = await shareChunks('{"name":', '"Tromsø"}');

  expect(await sharedFile.text()).toBe('{"name":"Tromsø"}');
  expect(shareAsync).toHaveBeenLastCalledWith(
    sharedFile.uri,
    expect.objectContaining({ mimeType: 'application/json', UTI: 'public.json' }),
  );
});

test('deleteOutgoingFiles removes a shared file', async () => {
  const sharedFile = await shareChunks('{}');

  phoneFiles.deleteOutgoingFiles();

  expect(sharedFile.exists).toBe(false);
});

test('a cancelled picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFiles.pickFiles()).toEqual([]);
});

test('a picked file has its original name, and its copy can be disposed of', async () => {
  const copy = writeFile(Paths.cache, 'DocumentPicker', '1f2e.json');
  const assets = [{ uri: copy.uri, name: 'tours.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const [file] = await phoneFiles.pickFiles();
  file?.dispose();

  expect([file?.name, file?.sizeBytes, copy.exists]).toEqual(['tours.json', 2, false]);
});

test.each([
  ['Inbox', false],
  ['Inbox of trips', true],
])('after dispose, an opened file in "%s" exists: %s', (directoryName, expected) => {
  const file = writeFile(Paths.document, directoryName, 'tours.json');

  phoneFiles.openFile(file.uri).dispose();

  expect(file.exists).toBe(expected);
});

test('only file and content URLs count as opened files', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('content://mail/7');
  const listener = jest.fn();
  phoneFiles.subscribeToOpenedFiles(listener);
  await Promise.resolve();
  const emitUrl = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

  emitUrl?.({ url: 'wendlog://expo-development-client' });
  emitUrl?.({ url: 'file:///Inbox/tours.json' });

  expect(listener.mock.calls).toEqual([['content://mail/7'], ['file:///Inbox/tours.json']]);
});
