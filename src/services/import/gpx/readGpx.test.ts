import {
  buildGpx,
  buildNorthwardPoints,
  buildPlaceXml,
  buildSegmentXml,
  buildTrackXml,
} from '../../../../test/gpxFixtures';
import { MAX_POINT_COUNT, readGpx } from './readGpx';

const POINTS = buildNorthwardPoints(2);

function read(content: string | Buffer) {
  return readGpx(Buffer.from(content), {});
}

function declareEncoding(encoding: string, name: string): string {
  return `<?xml version="1.0" encoding="${encoding}"?>${buildGpx(buildTrackXml(name, POINTS))}`;
}

describe('text', () => {
  test.each([
    [
      'UTF-8 with a byte order mark',
      Buffer.from(`\uFEFF${declareEncoding('UTF-8', 'Höhe')}`),
      'Höhe',
    ],
    ['UTF-16', Buffer.from(`\uFEFF${declareEncoding('UTF-16', 'Höhe')}`, 'utf16le'), 'Höhe'],
    ['ISO-8859-1', Buffer.from(declareEncoding('ISO-8859-1', 'Höhe'), 'latin1'), 'Höhe'],
    ['windows-1251', Buffer.from(declareEncoding('windows-1251', '\xCC\xE8\xF0'), 'latin1'), 'Мир'],
    ['Shift_JIS', Buffer.from(declareEncoding('Shift_JIS', '\x8E\x52'), 'latin1'), '山'],
    ['a blank line before the declaration', Buffer.from(`\n${declareEncoding('UTF-8', 'A')}`), 'A'],
  ])('decodes %s', async (_, bytes, expectedName) => {
    expect((await read(bytes)).tracks[0]?.name).toBe(expectedName);
  });

  test('decodes characters that span two chunks', async () => {
    const name = '山'.repeat(50_000);

    expect((await read(buildGpx(buildTrackXml(name, POINTS)))).tracks[0]?.name).toBe(name);
  });

  test('joins CDATA, references and text', async () => {
    const { tracks } = await read(
      buildGpx(buildTrackXml('<![CDATA[<B&B>]]> &amp; &#233;', POINTS)),
    );

    expect(tracks[0]?.name).toBe('<B&B> & é');
  });

  test('does not expand an entity that the DOCTYPE declares', async () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY a "text"><!ENTITY b "&a;&a;&a;">]>';

    const { tracks } = await read(doctype + buildGpx(buildTrackXml('Tour &b;', POINTS)));

    expect(tracks[0]?.name).toBe('Tour &b;');
  });

  test('removes control characters', async () => {
    expect((await read(buildGpx(buildTrackXml('A\0\x01B', POINTS)))).tracks[0]?.name).toBe('AB');
  });
});

describe('structure', () => {
  test('ignores namespace prefixes', async () => {
    const text = buildGpx(buildTrackXml('Prefixed', POINTS)).replace(/<(\/?)/g, '<$1ns2:');

    expect((await read(text)).tracks).toMatchObject([{ name: 'Prefixed', points: [{}, {}] }]);
  });

  test('does not take a name from an author or an extension', async () => {
    const metadata = '<metadata><name>File</name><author><name>Author</name></author></metadata>';
    const track = buildTrackXml('Track', POINTS, '<extensions><x:name>Other</x:name></extensions>');

    expect(await read(buildGpx(metadata, track))).toMatchObject({
      name: 'File',
      tracks: [{ name: 'Track' }],
    });
  });

  test('reads the name of a GPX 1.0 file', async () => {
    expect((await read('<gpx version="1.0"><name>Old</name></gpx>')).name).toBe('Old');
  });

  test('measures the gaps between non-empty segments', async () => {
    const segments = [[], POINTS, [], buildNorthwardPoints(2, { lat: 47.02 })].map(buildSegmentXml);

    const { tracks } = await read(buildGpx(`<trk>${segments.join('')}</trk>`));

    expect(tracks[0]?.gapDistanceM).toBeCloseTo(1112, 0);
  });

  test('reads a decimal comma', async () => {
    const { places } = await read(buildGpx('<wpt lat="47,5" lon="-11,25"/>'));

    expect(places).toMatchObject([{ lat: 47.5, lon: -11.25 }]);
  });

  test.each([
    ['2024-08-03T10:00:00.1234567+02:00', Date.parse('2024-08-03T08:00:00.123Z')],
    ['2024-08-03T10:00:00', Date.parse('2024-08-03T10:00:00Z')],
    ['1901-12-13T20:45:52Z', null],
    ['1970-01-01T00:10:00Z', null],
    ['1989-12-31T00:00:00Z', null],
    ['9999-12-31T23:59:59Z', null],
    ['2024-13-01T10:00:00Z', null],
    ['yesterday', null],
  ])('reads the time %s as %s', async (time, expectedMs) => {
    const { places } = await read(buildGpx(buildPlaceXml('A', [47, 11, time])));

    expect(places[0]?.timeMs).toBe(expectedMs);
  });
});

describe('errors', () => {
  test.each([
    ['another format', '<kml></kml>', 'it starts with <kml>'],
    [
      'a truncated file',
      buildGpx(buildTrackXml('A', POINTS)).slice(0, -30),
      'stops before the end',
    ],
    ['mismatched tags', '<gpx>\n<trk></rte></gpx>', 'error on line 2'],
    [
      'a latitude out of range',
      '<gpx>\n<wpt lat="200" lon="1"/></gpx>',
      'latitude on line 2 is "200"',
    ],
    ['an empty latitude', '<gpx><wpt lat="" lon="1"/></gpx>', 'latitude on line 1 is ""'],
    ['a missing longitude', '<gpx><wpt lat="1"/></gpx>', 'longitude on line 1 is missing'],
    ['an unknown encoding', declareEncoding('EBCDIC', 'A'), 'encoding “EBCDIC”'],
    [
      'a false encoding',
      Buffer.from(declareEncoding('UTF-8', 'Höhe'), 'latin1'),
      'isn’t valid UTF-8',
    ],
  ])('names the cause for %s', async (_, content, expectedMessage) => {
    await expect(read(content)).rejects.toThrow(expectedMessage);
  });

  test('refuses a file with more than MAX_POINT_COUNT points', async () => {
    const points = '<rtept lat="1" lon="1"/>'.repeat(MAX_POINT_COUNT + 1);

    await expect(read(buildGpx(`<rte>${points}</rte>`))).rejects.toThrow(
      'more than 500,000 points',
    );
  });

  test('stops when the signal is aborted', async () => {
    const reading = readGpx(Buffer.from(buildGpx()), { signal: AbortSignal.abort() });

    await expect(reading).rejects.toThrow('aborted');
  });
});
