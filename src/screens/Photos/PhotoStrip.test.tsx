import { act, screen, waitFor } from '@testing-library/react-native';

import { seedRecords } from '../../../test/database';
import { createFakePhotoLibrary } from '../../../test/fakes/photoLibrary';
import { pressControl } from '../../../test/interactions';
import { buildPhotos, place, records, tour } from '../../../test/photoFixture';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';

const FAR_POSITION = { lat: 48.006, lon: 11 };

function renderPlace(photoLibrary, tours = [tour]) {
  return renderApp({
    route: 'PlaceDetail',
    params: { placeId: place.id },
    records: { ...records, tours },
    device: { photoLibrary },
  });
}

test('before access is granted, the library is not observed', async () => {
  const photoLibrary = createFakePhotoLibrary(buildPhotos(2));
  await renderPlace(photoLibrary);

  await screen.findByRole('button', { name: 'Allow photos' });

  expect(photoLibrary.listeners.size).toBe(0);
});

test('"Allow photos" asks the system and then shows the matches', async () => {
  await renderPlace(createFakePhotoLibrary(buildPhotos(2)));

  await pressControl('Allow photos');

  expect(await screen.findByText('2 taken nearby')).toBeOnTheScreen();
});

test('"Allow photos" opens the system settings once the system will not ask again', async () => {
  const photoLibrary = createFakePhotoLibrary([], 'blocked');
  await renderPlace(photoLibrary);

  await pressControl('Allow photos');

  expect(photoLibrary.openSettingsCount).toBe(1);
});

test('"Choose more" adds photos under limited access', async () => {
  const photoLibrary = createFakePhotoLibrary(buildPhotos(3), 'limited');
  photoLibrary.selectedAssetIds.add('0');
  await renderPlace(photoLibrary);
  await screen.findByText('1 taken nearby');

  await pressControl('Choose more');

  expect(await screen.findByText('3 taken nearby')).toBeOnTheScreen();
});

test('a place without any date asks for one', async () => {
  const undatedTour = { ...tour, startDate: null, endDate: null };
  await renderPlace(createFakePhotoLibrary([], 'full'), [undatedTour]);

  await pressControl('Add a date');

  expect(getCurrentRoute()).toMatchObject({ name: 'PlaceEdit', params: { placeId: place.id } });
});

test('photos without a location are explained', async () => {
  await renderPlace(createFakePhotoLibrary(buildPhotos(2, null), 'full'));

  expect(await screen.findByText(/from this time have no location/)).toBeOnTheScreen();
});

test('widening the radius finds a farther photo', async () => {
  await renderPlace(createFakePhotoLibrary(buildPhotos(1, FAR_POSITION), 'full'));

  await pressControl('Widen the search');
  await pressControl('Increase photo radius');
  await pressControl('Done');

  expect(await screen.findByText('1 taken nearby')).toBeOnTheScreen();
});

test('the matches follow a moved place', async () => {
  const photoLibrary = createFakePhotoLibrary(buildPhotos(1, FAR_POSITION), 'full');
  const { database } = await renderPlace(photoLibrary);
  await screen.findByText('No photos nearby');

  await act(() => seedRecords(database, { places: [{ ...place, ...FAR_POSITION }] }));

  expect(await screen.findByText('1 taken nearby')).toBeOnTheScreen();
});

test('a photo that is deleted from the library leaves the strip', async () => {
  const photoLibrary = createFakePhotoLibrary(buildPhotos(3), 'full');
  await renderPlace(photoLibrary);
  await screen.findByText('3 taken nearby');

  await act(async () => photoLibrary.setPhotos(buildPhotos(2)));

  expect(await screen.findByText('2 taken nearby')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const photoLibrary = createFakePhotoLibrary(buildPhotos(1), 'full');
  jest.spyOn(photoLibrary, 'listPhotos').mockRejectedValueOnce(new Error('Cursor is null'));
  await renderPlace(photoLibrary);

  await pressControl('Try again');

  expect(await screen.findByText('1 taken nearby')).toBeOnTheScreen();
});

describe('a long search', () => {
  const LOOKUP_DELAY_MS = 50;
  const waitForLookups = (count) =>
    new Promise((resolve) => setTimeout(resolve, count * LOOKUP_DELAY_MS));

  async function renderSlowSearch() {
    const photoLibrary = createFakePhotoLibrary(buildPhotos(20_000), 'full');
    const getPosition = jest
      .spyOn(photoLibrary, 'getPosition')
      .mockImplementation(() => waitForLookups(1).then(() => null));
    await renderPlace(photoLibrary);
    await waitFor(() => expect(getPosition).toHaveBeenCalled());
    return getPosition;
  }

  test('shows its progress', async () => {
    await renderSlowSearch();

    expect(await screen.findByText('Looking for photos…')).toBeOnTheScreen();
  });

  test('stops when the screen closes', async () => {
    const getPosition = await renderSlowSearch();

    await pressControl('Back');
    getPosition.mockClear();
    await act(() => waitForLookups(4));

    expect(getPosition).not.toHaveBeenCalled();
  });
});
