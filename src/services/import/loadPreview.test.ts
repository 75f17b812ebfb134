import { randomUUID } from 'node:crypto';

import { createTestDatabase } from '../../../test/database';
import { buildIncomingFile } from '../../../test/fakes/files';
import { buildGpx, buildNorthwardPoints, buildTrackXml } from '../../../test/gpxFixtures';
import { buildExportFile } from '../../../test/transferFixtures';
import type { IncomingFile } from '../../device/files';
import { createFileSource } from './importSource';
import { loadPreview } from './loadPreview';

const GPX_TEXT = buildGpx(buildTrackXml('Ridge', buildNorthwardPoints(3)));
const JSON_TEXT = JSON.stringify(buildExportFile({}));

async function loadFiles(files: IncomingFile[], signal?: AbortSignal) {
  const options = { createId: randomUUID, signal };
  return loadPreview(await createTestDatabase(), files.map(createFileSource), options);
}

function loadTexts(textByName: Record<string, string>) {
  return loadFiles(Object.entries(textByName).map(([name, text]) => buildIncomingFile(name, text)));
}

test('GPX is recognised without an extension', async () => {
  expect(await loadTexts({ '4711': GPX_TEXT })).toMatchObject({ format: 'gpx' });
});

test('files are listed in the numeric order of their names', async () => {
  const preview = await loadTexts({ 'Day 10.gpx': GPX_TEXT, 'Day 2.gpx': GPX_TEXT });

  expect(preview).toMatchObject({ fileNames: ['Day 2.gpx', 'Day 10.gpx'] });
});

test.each([
  ['an empty file', '', 'This file is empty.'],
  ['a Wendlog export', JSON_TEXT, 'This is a Wendlog export. Import it on its own.'],
])('%s in a batch is named, and the other file is read', async (_, text, message) => {
  expect(await loadTexts({ a: text, b: GPX_TEXT })).toMatchObject({
    failures: [{ fileName: 'a', message }],
    tours: [{ summary: { name: 'Ridge' } }],
  });
});

test('a batch without a readable file is refused with every cause', async () => {
  await expect(loadTexts({ a: '', b: '<kml/>' })).rejects.toThrow(/a: .*empty.*b: .*<kml>/s);
});

test('the copy of a file is disposed of once it is read', async () => {
  const file = { ...buildIncomingFile('a.json', JSON_TEXT), dispose: jest.fn() };

  await loadFiles([file]);

  expect(file.dispose).toHaveBeenCalledTimes(1);
});

test('an aborted batch disposes of the files that it has not read', async () => {
  const file = { ...buildIncomingFile('b.gpx', GPX_TEXT), dispose: jest.fn() };

  const loading = loadFiles([buildIncomingFile('a.gpx', GPX_TEXT), file], AbortSignal.abort());

  await expect(loading).rejects.toThrow('aborted');
  expect(file.dispose).toHaveBeenCalledTimes(1);
});
