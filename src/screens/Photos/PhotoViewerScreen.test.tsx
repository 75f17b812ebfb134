import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePhotoLibrary } from '../../../test/fakes/photoLibrary';
import { pressControl } from '../../../test/interactions';
import { buildPhotos, place, records } from '../../../test/photoFixture';
import { renderApp } from '../../../test/renderApp';

async function renderViewer(assetId) {
  const photoLibrary = createFakePhotoLibrary(buildPhotos(3, { lat: 48.001, lon: 11 }), 'full');
  const params = { placeId: place.id, assetId };
  await renderApp({ route: 'PhotoViewer', params, records, device: { photoLibrary } });
  return photoLibrary;
}

test('opens on the given photo, with its local time and distance', async () => {
  await renderViewer('1');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('4 Aug 2024, 14:00')).toBeOnTheScreen();
  expect(screen.getByText(`111 m from ${place.name}`)).toBeOnTheScreen();
});

test('"Next photo" stops at the last page', async () => {
  await renderViewer('1');

  await pressControl('Next photo');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('a photo deleted while it is open keeps its page and says so', async () => {
  const photoLibrary = await renderViewer('2');
  await screen.findByText('3 of 3');

  await act(async () => photoLibrary.setPhotos(buildPhotos(2)));

  expect(await screen.findByText('This photo is gone')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('a photo deleted before it is opened says so', async () => {
  await renderViewer('deleted');

  expect(await screen.findByText('This photo is gone')).toBeOnTheScreen();
});

test('an image that fails to load offers a retry', async () => {
  await renderViewer('0');

  fireEvent(await screen.findByLabelText('Photo 1 of 3'), 'error', { nativeEvent: {} });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
