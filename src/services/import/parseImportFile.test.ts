import { randomUUID } from 'node:crypto';

import { parseBytes, parseText } from '../../../test/transfer';
import { buildExportFile, buildTourFixture } from '../../../test/transferFixtures';
import { getFieldNames, MAX_FILE_BYTES } from '../../domain/exportFormat';
import { COLLECTIONS } from '../../domain/records';

const { tour, start, records } = buildTourFixture({ name: 'Über die Alpen' });
const file = buildExportFile(records);
const text = JSON.stringify(file);

/** `changes` maps a path such as `places[0].lat` to its new value; undefined removes it. */
function parseChanged(changes: Record<string, unknown>) {
  const json = JSON.parse(text);
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.match(/\w+/g) ?? [];
    keys.slice(0, -1).reduce((parent, key) => parent[key], json)[keys.at(-1) ?? ''] = value;
  }
  return parseText(JSON.stringify(json));
}

function reverseKeys(_: string, value: unknown) {
  const isObject = value && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', Buffer.from(`\uFEFF${text}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
  ['CRLF and tabs', Buffer.from(JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n'))],
  ['reversed keys', Buffer.from(JSON.stringify(file, reverseKeys))],
  ['upper-case ids', Buffer.from(text.replace(/[0-9a-f-]{36}/g, (id) => id.toUpperCase()))],
  ['omitted nulls', Buffer.from(JSON.stringify(file, (_, value) => value ?? undefined))],
])('a file with %s reads like the plain one', async (_, bytes) => {
  expect(JSON.stringify(await parseBytes(bytes))).toBe(text);
});

test.each(COLLECTIONS)('%s have the fields of their schema, in its order', async (collection) => {
  const [record = {}] = (await parseText(text))[collection];

  expect(Object.keys(record)).toEqual(getFieldNames(collection));
});

test.each([
  ['tours[0].tags', undefined, []],
  ['tours[0].notes', null, ''],
  ['tours[0].deleted', undefined, false],
  ['tours[0].color', '#f0a', '#FF00AA'],
  ['tours[0].color', '#22d3ee', '#22D3EE'],
  ['tours[0].name', 'A\0lps \uD83D', 'Alps '],
  ['tours[0].name', '🚲'.repeat(120), '🚲'.repeat(120)],
  ['tours[0].symbol', 'figure.outdoor.cycle', 'figure.outdoor.cycle'],
  ['tours[0].isFavorite', true, undefined],
  ['places[0].arrivedAt', '2024-08-03T00:30:00+02:00', '2024-08-02T22:30:00.000Z'],
  ['places[0].arrivedAt', '2024-08-03T12:00:00-0330', '2024-08-03T15:30:00.000Z'],
  ['places[0].arrivedAt', '2024-08-03T12:00:00Z', '2024-08-03T12:00:00.000Z'],
  ['places[0].arrivedAt', '2024-08-03T12:00:00.123456Z', '2024-08-03T12:00:00.123Z'],
  ['waypoints[0].hidden', undefined, true],
  ['waypoints', undefined, []],
  ['diary', undefined, []],
])('%s written as %j reads as %j', async (path, written, expected) => {
  const parsed = await parseChanged({ [path]: written });

  if (expected === undefined) expect(parsed).not.toHaveProperty(path);
  else expect(parsed).toHaveProperty(path, expected);
});

test('an afterPlaceId that names no place is valid', async () => {
  const afterPlaceId = randomUUID();

  const parsed = await parseChanged({ 'waypoints[0].afterPlaceId': afterPlaceId });

  expect(parsed.waypoints[0]).toMatchObject({ afterPlaceId });
});

test('times are compared as instants, not as written', async () => {
  const parsing = parseChanged({
    'places[0].arrivedAt': '2024-08-03T12:20:00+02:00',
    'places[0].leftAt': '2024-08-03T11:55:00+01:00',
  });

  await expect(parsing).resolves.toHaveProperty('places[0].leftAt', '2024-08-03T10:55:00.000Z');
});

test.each([
  ['formatVersion', 2, 'newer version'],
  ['formatVersion', undefined, 'isn’t a Wendlog export'],
  ['exportedAt', 'yesterday', 'time zone'],
  ['tours', {}, 'must be a list'],
  ['places', undefined, 'is missing'],
  ['tours[0]', null, 'must be an object'],
  ['tours[0].endDate', '2024-08-01', 'before the start'],
  ['tours[0].tags[0]', 7, 'must be text'],
  ['tours[0].deleted', 'false', 'true or false'],
  ['tours[0].updatedAt', '9999-12-31T23:59:59.999Z', 'before the year 9999'],
  ['places[0].lat', 200, 'places[0].lat is 200. Latitude must be between −90 and 90.'],
  ['places[0].lat', '48.1', 'a number, not text'],
  ['places[0].arrivedAt', '2024-08-03T12:00:00', 'time zone'],
  ['places[0].arrivedAt', '2024-02-30T12:00:00+01:00', 'must have a date'],
  ['places[1].id', start.id.toUpperCase(), 'twice'],
  ['places[1].tourId', randomUUID(), 'no tour with this id'],
  ['waypoints[1].seq', 1.5, 'whole number'],
  ['waypoints[1].tourId', start.id, 'no tour with this id'],
  ['diary[0].tourId', null, 'either one tour or one place'],
  ['diary[1].tourId', tour.id, 'either one tour or one place'],
  ['diary[1].placeId', randomUUID(), 'no place with this id'],
])('%s written as %j is refused by path', async (path, written, cause) => {
  await expect(parseChanged({ [path]: written })).rejects.toMatchObject({
    path,
    message: expect.stringContaining(cause),
  });
});

test('the error names the first failing path in schema order', async () => {
  const parsing = parseChanged({
    'diary[0].date': 'soon',
    'places[1].lat': 200,
    'places[1].tourId': randomUUID(),
  });

  await expect(parsing).rejects.toMatchObject({ path: 'places[1].tourId' });
});

test.each([
  ['empty', Buffer.from(' \n'), 'empty'],
  ['truncated', Buffer.from(text.slice(0, 100)), 'incomplete'],
  ['truncated inside a character', Buffer.from('{"name":"Ü').subarray(0, -1), 'incomplete'],
  ['damaged', Buffer.from(text.replace(',', ',,')), 'damaged'],
  ['HTML', Buffer.from('<!DOCTYPE html><html></html>'), 'isn’t a GPX file'],
  ['plain text', Buffer.from('Dear diary'), 'isn’t JSON or GPX'],
  ['Latin-1', Buffer.from(text, 'latin1'), 'isn’t UTF-8'],
  ['a JSON list', Buffer.from('[]'), 'isn’t a Wendlog export'],
  ['too large', new Uint8Array(MAX_FILE_BYTES + 1), 'too large'],
])('a file that is %s is refused with its cause', async (_, bytes, cause) => {
  await expect(parseBytes(bytes)).rejects.toMatchObject({
    path: null,
    message: expect.stringContaining(cause),
  });
});

describe('a file of many chunks', () => {
  const diary = Array.from({ length: 100 }, () => ({
    ...records.diary[0],
    id: randomUUID(),
    text: '京都🚲'.repeat(1000),
  }));
  const longText = JSON.stringify({ ...file, diary });

  test.each(['utf8', 'utf16le'] as const)('keeps every character in %s', async (encoding) => {
    const parsed = await parseBytes(Buffer.from(`\uFEFF${longText}`, encoding));

    expect(parsed.diary).toEqual(diary);
  });

  test('is refused as incomplete if it is truncated', async () => {
    await expect(parseText(longText.slice(0, -500))).rejects.toThrow('ends in the middle');
  });
});
