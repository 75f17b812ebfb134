import { screen, waitFor } from '@testing-library/react-native';

import { getRoute } from '../src/db/recordReader';
import { getRoutePlaces } from '../src/domain/route/route';
import type { RootStackParamList } from '../src/navigation/routes';
import { pressControl } from './interactions';
import { getCurrentRoute, renderApp } from './renderApp';
import { createRouteFixture } from './routeFixture';

interface PlaceEditorOptions extends Pick<
  RootStackParamList['PlaceEdit'],
  'position' | 'insertIndex'
> {
  items?: Parameters<typeof createRouteFixture>[0];
  /** The index of the place to edit. Without it, the form adds a place. */
  editedIndex?: number;
}

export async function renderPlaceEditor({
  items = [],
  editedIndex,
  ...params
}: PlaceEditorOptions = {}) {
  const fixture = await createRouteFixture(items);
  const { database, tour, places } = fixture;
  const placeId = editedIndex === undefined ? undefined : places[editedIndex]?.id;
  const { device } = await renderApp({
    route: 'PlaceEdit',
    params: { tourId: tour.id, placeId, ...params },
    database,
  });
  await screen.findByLabelText('Name');
  const getStoredPlaces = async () => getRoutePlaces(await getRoute(database, tour.id));
  return { ...fixture, device, getStoredPlaces };
}

export async function saveAndClose(): Promise<void> {
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tours'));
}
