import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { SaxesParser } from 'saxes';

import { buildLeg, buildPlaces, buildTour } from '../../../test/factories';
import { parseGpx } from '../../../test/gpx';
import { buildTourFixture } from '../../../test/transferFixtures';
import { UNKNOWN_INSTANT, type RecordSet } from '../../domain/records';
import { buildRoute, getRoutePoints } from '../../domain/route/route';
import { removeDiaryAndNotes } from './tourRecords';
import { writeGpxFile } from './writeGpxFile';

async function writeText(records: RecordSet): Promise<string> {
  const chunks: string[] = [];
  await writeGpxFile({ append: (text) => void chunks.push(text) }, records, async () => undefined);
  return chunks.join('');
}

/** Reads the file with a parser that shares no code with the app. The track comes first. */
async function readFeatures(records: RecordSet) {
  return gpx(new DOMParser().parseFromString(await writeText(records), 'text/xml')).features;
}

function describeRoute({ places, waypoints }: RecordSet) {
  return getRoutePoints(buildRoute(places, waypoints)).map((point) =>
    'name' in point ? [point.name, point.kind, point.lat, point.lon] : [point.lat, point.lon],
  );
}

test('an independent parser reads the points of the route in order', async () => {
  const { records, start, end } = buildTourFixture();

  const [track] = await readFeatures(records);

  const coordinates = [start, ...records.waypoints, end].map(({ lat, lon }) => [lon, lat]);
  expect(track?.geometry).toEqual({ type: 'LineString', coordinates });
});

test('an independent parser reads the places', async () => {
  const [, ...places] = await readFeatures(buildTourFixture().records);

  expect(places.map((place) => place.properties?.name)).toEqual(['Munich', 'Innsbruck']);
});

test('markup in a name stays text', async () => {
  const name = `</name><trk> & "B&B" ]]> &amp; 🏔`;

  const [track] = await readFeatures(buildTourFixture({ name }).records);

  expect(track?.properties?.name).toBe(name);
});

test('characters that XML forbids leave the file well-formed', async () => {
  const text = await writeText(
    buildTourFixture({ name: 'A\x01\x1B\uFFFFB', notes: '\x0B' }).records,
  );

  expect(() => new SaxesParser({ xmlns: true }).write(text).close()).not.toThrow();
});

test('an unknown time is not written', async () => {
  const { records, tour } = buildTourFixture();
  const waypoints = buildLeg(tour.id, null, [{ lat: 1, lon: 1, recordedAt: UNKNOWN_INSTANT }]);

  expect(await writeText({ ...records, waypoints })).not.toContain('<time>');
});

test('notes and diary entries form the description', async () => {
  const [track] = await readFeatures(buildTourFixture().records);

  expect(track?.properties?.desc).toBe('Bring a pump.\n\n2024-08-03\nRain, then sun.');
});

test('no description is written without diary and notes', async () => {
  expect(await writeText(await removeDiaryAndNotes(buildTourFixture().records))).not.toContain(
    '<desc',
  );
});

test('a tour that passes its places twice imports with the same route', async () => {
  const tour = buildTour();
  const hotel = { name: 'Hotel', kind: 'overnight', lat: 47, lon: 11 } as const;
  const lake = { name: 'Lake', lat: 47.1, lon: 11 };
  const places = buildPlaces(tour.id, [hotel, lake, hotel, { ...lake, name: 'Swim' }, hotel]);
  const waypoints = buildLeg(
    tour.id,
    places[0]!.id,
    [hotel, lake].map(({ lat, lon }) => ({ lat, lon })),
  );
  const records = { tours: [tour], places, waypoints, diary: [] };

  const file = await parseGpx(await writeText(records));

  expect(describeRoute(file)).toEqual(describeRoute(records));
});
