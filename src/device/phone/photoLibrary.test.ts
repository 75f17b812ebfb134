import * as MediaLibrary from 'expo-media-library';

import { phonePhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
  MediaType: { IMAGE: 'image' },
  Asset: jest.fn(),
  Query: jest.fn(),
  addListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  presentPermissionsPicker: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function mockQuery(assets) {
  const query = { exeForMetadata: async () => assets };
  for (const name of ['eq', 'gte', 'lte', 'orderBy', 'offset', 'limit']) {
    query[name] = jest.fn(() => query);
  }
  MediaLibrary.Query.mockImplementation(() => query);
  return query;
}

function mockLocation(location) {
  MediaLibrary.Asset.mockImplementation(() => ({ getLocation: async () => location }));
}

test.each([
  ['full', { granted: true, accessPrivileges: 'all', canAskAgain: true }],
  ['limited', { granted: true, accessPrivileges: 'limited', canAskAgain: true }],
  ['askable', { granted: false, accessPrivileges: 'none', canAskAgain: true }],
  ['blocked', { granted: false, accessPrivileges: 'none', canAskAgain: false }],
])('getAccess returns %s for %j', async (expectedAccess, response) => {
  MediaLibrary.getPermissionsAsync.mockResolvedValue(response);

  expect(await phonePhotoLibrary.getAccess()).toBe(expectedAccess);
});

test('requestAccess asks to read photos only', async () => {
  await phonePhotoLibrary.requestAccess();

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
});

test('presentPicker offers photos only', async () => {
  await phonePhotoLibrary.presentPicker();

  expect(MediaLibrary.presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
});

test('listPhotos queries one page of images by creation time in milliseconds', async () => {
  const query = mockQuery([{ id: 'ph://A/L0/001', creationTime: 1500, modificationTime: 1700 }]);

  const photos = await phonePhotoLibrary.listPhotos(
    { startMs: 1000, endMs: 2000 },
    { offset: 10, limit: 5 },
  );

  expect(photos).toEqual([{ assetId: 'ph://A/L0/001', takenAtMs: 1500, modifiedAtMs: 1700 }]);
  expect(query.eq).toHaveBeenCalledWith('mediaType', 'image');
  expect(query.gte).toHaveBeenCalledWith('creationTime', 1000);
  expect(query.lte).toHaveBeenCalledWith('creationTime', 2000);
  expect(query.offset).toHaveBeenCalledWith(10);
  expect(query.limit).toHaveBeenCalledWith(5);
});

test('getPosition keeps a location on the equator', async () => {
  mockLocation({ latitude: 0, longitude: -78.45 });

  expect(await phonePhotoLibrary.getPosition('ph://A')).toEqual({ lat: 0, lon: -78.45 });
});

test.each([
  null,
  { latitude: 0, longitude: 0 },
  { latitude: NaN, longitude: NaN },
  { latitude: -180, longitude: -180 },
])('getPosition returns null for %p', async (location) => {
  mockLocation(location);

  expect(await phonePhotoLibrary.getPosition('ph://A')).toBeNull();
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  MediaLibrary.addListener.mockReturnValue({ remove });
  const unsubscribe = phonePhotoLibrary.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
