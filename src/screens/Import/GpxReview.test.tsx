import { screen } from '@testing-library/react-native';

import { buildIncomingFile, createFakeFiles } from '../../../test/fakes/files';
import { parseGpx } from '../../../test/gpx';
import {
  buildGpx,
  buildNorthwardPoints,
  buildPlaceXml,
  buildSegmentXml,
  buildTrackXml,
} from '../../../test/gpxFixtures';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Database } from '../../db/database';
import { listTourSummaries } from '../../db/tourSummaries';
import type { RecordSet } from '../../domain/records';

const RIDGE = buildTrackXml('Ridge', buildNorthwardPoints(3));
const LAKE = buildTrackXml('Lake', buildNorthwardPoints(3, { lat: 47.03 }));

async function pickFile(text: string, records: Partial<RecordSet> = {}) {
  const files = createFakeFiles();
  files.setPickedFiles(buildIncomingFile('Alps.gpx', text));
  const { database } = await renderApp({ route: 'Import', records, device: { files } });
  await pressControl(/Choose a file/);
  return database;
}

async function importTourNames(database: Database, tourCount: string) {
  await pressControl(`Import ${tourCount}`);
  await screen.findByText(`Imported ${tourCount}`);
  return (await listTourSummaries(database)).map((tour) => tour.name).sort();
}

test('an unticked tour is not imported', async () => {
  const database = await pickFile(buildGpx(RIDGE, LAKE));

  await pressControl(/Ridge/, 'checkbox');

  expect(await importTourNames(database, '1 tour')).toEqual(['Lake']);
});

test('combining joins the tracks and leaves distant places separate', async () => {
  const database = await pickFile(buildGpx(buildPlaceXml('Station', [48, 12]), RIDGE, LAKE));

  await pressControl(/Combine into one tour/, 'switch');

  expect(await importTourNames(database, '2 tours')).toEqual(['Alps', 'Places from Alps']);
});

test('a track that is in the logbook is marked and unticked', async () => {
  await pickFile(buildGpx(RIDGE), await parseGpx(buildGpx(RIDGE)));

  expect(await screen.findByText('Already in your logbook')).toBeTruthy();
  expect(screen.getByRole('checkbox', { name: /Ridge/ })).not.toBeChecked();
});

test('the distance across gaps is shown', async () => {
  const segments = [47, 47.03].map((lat) => buildSegmentXml(buildNorthwardPoints(2, { lat })));

  await pickFile(buildGpx(`<trk>${segments.join('')}</trk>`));

  expect(await screen.findByText('Includes 2.2 km across gaps')).toBeTruthy();
});
