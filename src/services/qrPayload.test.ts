import { inflateSync } from 'node:zlib';

import { buildLeg } from '../../test/factories';
import { buildIncompressibleText, buildTourFixture } from '../../test/transferFixtures';
import { createQrShare, decodeQrPayload } from './qrPayload';

const { tour, start, records } = buildTourFixture();

function inflatePayload(payload = '') {
  return inflateSync(Buffer.from(payload, 'base64')).toString();
}

test('the payload is the minified export, deflated and in base64', () => {
  const text = inflatePayload(createQrShare(records)?.payload);

  const { exportedAt } = JSON.parse(text);
  expect(text).toBe(JSON.stringify({ formatVersion: 1, exportedAt, ...records }));
});

test.each([200, 5000])('%d hidden waypoints are dropped, and a visible one is kept', (length) => {
  const points = Array.from({ length }, (_, index) => ({ lat: 47, lon: 11, hidden: index > 0 }));
  const waypoints = buildLeg(tour.id, start.id, points);

  const share = createQrShare({ ...records, waypoints });

  expect(JSON.parse(inflatePayload(share?.payload)).waypoints).toEqual([waypoints[0]]);
});

test('the limit is 2,800 characters of base64', () => {
  const lengths = Array.from({ length: 500 }, (_, index) => {
    const tours = [{ ...tour, notes: buildIncompressibleText(1700 + 2 * index) }];
    return createQrShare({ ...records, tours })?.payload.length ?? 0;
  });

  expect([Math.max(...lengths), lengths.at(-1)]).toEqual([2800, 0]);
});

test.each(['https://example.com/menu', 'WIFI:S:Hut;;', 'aGVsbG8=', '1234', ''])(
  'the text "%s" is not a payload',
  (text) => {
    expect(decodeQrPayload(text)).toBeNull();
  },
);
