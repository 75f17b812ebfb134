import { createTestDatabase } from '../../../test/database';
import { buildPhoto, createFakePhotoLibrary } from '../../../test/fakes/photoLibrary';
import { buildPhotos, POSITION, records, TAKEN_AT } from '../../../test/photoFixture';
import { listPhotoLookups } from '../../db/photos';
import { deleteAllData } from '../cleanup';
import { locatePhotos } from './locatePhotos';

const RANGE = { startMs: Date.parse(TAKEN_AT), endMs: Date.parse(TAKEN_AT) + 3_600_000 };

async function createFixture(photos, access = 'full') {
  const database = await createTestDatabase(records);
  const photoLibrary = createFakePhotoLibrary(photos, access);
  await photoLibrary.presentPicker();
  const locate = (options = {}) => locatePhotos({ database, photoLibrary }, RANGE, options);
  return { database, photoLibrary, locate };
}

test('only photos inside the range are looked up', async () => {
  const outsidePhoto = buildPhoto('outside', '2024-08-04T13:00:01Z', POSITION);
  const { photoLibrary, locate } = await createFixture([...buildPhotos(2), outsidePhoto]);

  await locate();

  expect(photoLibrary.lookedUpAssetIds).toEqual(['0', '1']);
});

test.each([
  ['full', POSITION],
  ['full', null],
  ['limited', null],
])('a second search with %s access does not look up position %j', async (access, position) => {
  const { photoLibrary, locate } = await createFixture(buildPhotos(1, position), access);
  await locate();

  expect(await locate()).toMatchObject([{ position }]);
  expect(photoLibrary.lookedUpAssetIds).toEqual(['0']);
});

test('every page of a long listing is read', async () => {
  const { locate } = await createFixture(buildPhotos(2001));

  expect(await locate()).toHaveLength(2001);
});

test('an edited photo is looked up again', async () => {
  const [photo] = buildPhotos(1, null);
  const { photoLibrary, locate } = await createFixture([photo]);
  await locate();

  photoLibrary.setPhotos([{ ...photo, position: POSITION, modifiedAtMs: photo.modifiedAtMs + 1 }]);

  expect(await locate()).toMatchObject([{ position: POSITION }]);
});

test('a location redacted under limited access is read once access is full', async () => {
  const { photoLibrary, locate } = await createFixture(buildPhotos(1, null), 'limited');
  await locate();

  photoLibrary.access = 'full';
  photoLibrary.setPhotos(buildPhotos(1));

  expect(await locate()).toMatchObject([{ position: POSITION }]);
});

test('a deleted photo leaves the result and the cache', async () => {
  const { database, photoLibrary, locate } = await createFixture(buildPhotos(2));
  await locate();

  photoLibrary.setPhotos(buildPhotos(1));

  expect(await locate()).toMatchObject([{ assetId: '0' }]);
  expect(await listPhotoLookups(database, RANGE)).toHaveLength(1);
});

test('an unreadable photo is omitted, and retried by the next search', async () => {
  const { photoLibrary, locate } = await createFixture(buildPhotos(2));
  jest.spyOn(photoLibrary, 'getPosition').mockRejectedValueOnce(new Error('I/O error'));

  expect(await locate()).toHaveLength(1);
  expect(await locate()).toHaveLength(2);
});

test('the search rejects if no photo is readable', async () => {
  const { photoLibrary, locate } = await createFixture(buildPhotos(2));
  jest.spyOn(photoLibrary, 'getPosition').mockRejectedValue(new Error('I/O error'));

  await expect(locate()).rejects.toThrow('failed for all 2 photos');
});

test('an aborted search stops after its batch, and the next one resumes there', async () => {
  const { photoLibrary, locate } = await createFixture(buildPhotos(100));
  const controller = new AbortController();
  const getPosition = jest.spyOn(photoLibrary, 'getPosition').mockImplementation(async () => {
    controller.abort();
    return POSITION;
  });

  await expect(locate({ signal: controller.signal })).rejects.toThrow('aborted');
  expect(getPosition).toHaveBeenCalledTimes(20);

  await locate();
  expect(getPosition).toHaveBeenCalledTimes(100);
});

test('deleteAllData clears the cache', async () => {
  const { database, locate } = await createFixture(buildPhotos(2));
  await locate();

  await deleteAllData(database);

  expect(await listPhotoLookups(database, RANGE)).toEqual([]);
});
