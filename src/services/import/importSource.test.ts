import { deflateSync } from 'node:zlib';

import { buildIncomingFile } from '../../../test/fakes/files';
import { MAX_FILE_BYTES } from '../../domain/exportFormat';
import { createFileSource, createPastedSource } from './importSource';

const JSON_TEXT = '{"name":"Tromsø"}';
const payload = deflateSync(JSON_TEXT).toString('base64');

test('a file over the limit is refused before it is read', async () => {
  const readBytes = jest.fn();
  const file = { ...buildIncomingFile('a.json', ''), sizeBytes: MAX_FILE_BYTES + 1, readBytes };

  await expect(createFileSource(file).readBytes()).rejects.toThrow('too large: 201 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  ['JSON', `\n${JSON_TEXT} `, 'text'],
  ['JSON in a code fence', `\`\`\`json\n${JSON_TEXT}\n\`\`\``, 'text'],
  ['a payload', payload, 'qr'],
  ['a payload in wrapped lines', payload.replace(/.{8}/g, '$&\r\n'), 'qr'],
])('paste takes %s', async (_, text, kind) => {
  const source = createPastedSource(text);

  expect([source.kind, Buffer.from(await source.readBytes()).toString()]).toEqual([
    kind,
    JSON_TEXT,
  ]);
});

test.each([
  ['other text', 'See you at eight'],
  ['half a payload', payload.slice(0, 16)],
])('paste refuses %s', async (_, text) => {
  await expect(createPastedSource(text).readBytes()).rejects.toThrow('neither a Wendlog export');
});
