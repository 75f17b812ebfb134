// One suite for the fake and for the real server, so that tests against the fake can be trusted.
import { randomUUID } from 'node:crypto';

import { httpSyncApi } from '../../src/services/sync/httpSyncApi';
import { buildDiaryEntry, buildLeg, buildPlace, buildTour, buildWaypoint } from '../factories';
import { createFakeSyncServer, TEST_CODE } from '../fakes/syncServer';
import { SERVER_START_TIMEOUT_MS, startRealServer } from './realServer';

const EMPTY = { tours: [], places: [], waypoints: [], diary: [] };
const tour = buildTour({ name: 'Zürich 🚲', tags: ['a', 'b "c"'], notes: 'One\nTwo' });

let realServer;

beforeAll(async () => {
  realServer = await startRealServer();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => realServer?.stop());

describe.each([
  ['the fake', createFakeSyncServer().api],
  ['the server', httpSyncApi],
])('%s', (_, api) => {
  let email;
  let token;

  async function signIn(address) {
    await api.requestCode(address);
    return api.verifyCode(address, TEST_CODE);
  }

  async function buildPush(records) {
    const { nextSince } = await api.pull(token, null);
    return { ...EMPTY, ...records, pushId: randomUUID(), since: nextSince };
  }

  async function push(records) {
    return api.push(token, await buildPush(records));
  }

  function expectStatus(request, status) {
    return expect(request).rejects.toMatchObject({ status });
  }

  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    ({ token } = await signIn(email));
  });

  test('gives an address one user id, whatever its case', async () => {
    expect((await signIn(email.toUpperCase())).userId).toBe((await signIn(email)).userId);
  });

  test('refuses an invalid address', () => expectStatus(api.requestCode('nobody'), 422));

  test('refuses a used code', () => expectStatus(api.verifyCode(email, TEST_CODE), 400));

  test('refuses the right code after five wrong ones', async () => {
    await api.requestCode(email);
    for (let index = 0; index < 5; index++)
      await expectStatus(api.verifyCode(email, '000000'), 400);
    await expectStatus(api.verifyCode(email, TEST_CODE), 400);
  });

  test('refuses a token after sign-out', async () => {
    await api.signOut(token);
    await expectStatus(api.pull(token, null), 401);
  });

  test('ends every session of a deleted account', async () => {
    await api.deleteAccount((await signIn(email)).token);
    await expectStatus(api.pull(token, null), 401);
  });

  test('gives a deleted account’s address a new user id', async () => {
    const { userId } = await signIn(email);
    await api.deleteAccount(token);
    expect((await signIn(email)).userId).not.toBe(userId);
  });

  test('returns pushed records exactly', async () => {
    const place = buildPlace({ lat: -0.000001, arrivedAt: '2024-08-03T10:00:00.120Z' });
    const diary = [buildDiaryEntry({ placeId: place.id, deleted: true })];
    const records = { tours: [tour], places: [place], waypoints: [buildWaypoint()], diary };

    const { nextSince } = await push(records);

    const page = await api.pull(token, null);
    expect(page).toEqual({ ...records, nextSince, hasMore: false, purgedThrough: null });
  });

  test('returns nothing, and the same cursor, after the latest cursor', async () => {
    const { nextSince } = await push({ tours: [tour] });
    expect(await api.pull(token, nextSince)).toMatchObject({ ...EMPTY, nextSince, hasMore: false });
  });

  test('answers a cursor from the future with its own latest', async () => {
    const { nextSince } = await push({ tours: [tour] });
    expect((await api.pull(token, '2999-01-01T00:00:00.000000Z')).nextSince).toBe(nextSince);
  });

  test('keeps users apart', async () => {
    await push({ tours: [tour] });
    const otherSession = await signIn(`other-${email}`);
    expect(await api.pull(otherSession.token, null)).toMatchObject(EMPTY);
  });

  test('replaces a record only with a later one', async () => {
    await push({ tours: [tour] });
    await push({ tours: [{ ...tour, name: 'Same time' }] });
    expect((await api.pull(token, null)).tours).toEqual([tour]);
  });

  test('refuses a push with a stale cursor', async () => {
    const stalePush = await buildPush({ tours: [buildTour()] });
    await push({ tours: [tour] });
    await expectStatus(api.push(token, stalePush), 409);
  });

  test('repeats its answer to a repeated push', async () => {
    const request = await buildPush({ tours: [tour] });
    const response = await api.push(token, request);
    expect(await api.push(token, request)).toEqual(response);
  });

  test('refuses a push repeated in another session', async () => {
    const request = await buildPush({ tours: [tour] });
    await api.push(token, request);
    await expectStatus(api.push((await signIn(email)).token, request), 409);
  });

  test('names an invalid record and stores nothing of its push', async () => {
    const request = push({ tours: [tour], places: [buildPlace(), buildPlace({ lat: 200 })] });
    await expect(request).rejects.toMatchObject({
      status: 422,
      fieldErrors: [{ path: 'places[1].lat' }],
    });
    expect(await api.pull(token, null)).toMatchObject(EMPTY);
  });

  describe('with 2,001 records', () => {
    const waypoints = buildLeg(tour.id, null, Array(2000).fill({ lat: 48, lon: 11 }));

    test('refuses one push', () => expectStatus(push({ tours: [tour], waypoints }), 413));

    test('answers in two pages', async () => {
      await push({ waypoints });
      await push({ tours: [tour] });

      const firstPage = await api.pull(token, null);
      const secondPage = await api.pull(token, firstPage.nextSince);

      expect([firstPage.waypoints.length, firstPage.hasMore]).toEqual([2000, true]);
      expect(secondPage).toMatchObject({ ...EMPTY, tours: [tour], hasMore: false });
    });
  });
});
