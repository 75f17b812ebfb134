import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildPlace, buildTour } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';

const tour = buildTour({ startDate: '2024-08-03', endDate: '2024-08-05' });
const place = buildPlace({ tourId: tour.id, name: 'Innsbruck' });
const tourEntry = buildDiaryEntry({ tourId: tour.id, date: '2024-08-05', text: 'Last climb.' });
const placeEntry = buildDiaryEntry({ placeId: place.id, date: '2024-08-05', text: 'Strudel.' });
const records = { tours: [tour], places: [place], diary: [tourEntry, placeEntry] };

function openTimeline() {
  return renderApp({ route: 'TourDetail', params: { tourId: tour.id, tab: 'diary' }, records });
}

test('the timeline merges the entries of a tour and a place under one day', async () => {
  await openTimeline();

  expect(await screen.findByText('Last climb.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Strudel.' })).toHaveTextContent(/Innsbruck/);
  expect(screen.getAllByText('Day 3')).toHaveLength(1);
});

test('pressing an entry opens its editor', async () => {
  await openTimeline();

  await pressControl('Last climb.');

  expect(getCurrentRoute()).toMatchObject({ name: 'DiaryEdit', params: { entryId: tourEntry.id } });
});

test('a place shows only its own entries', async () => {
  await renderApp({ route: 'PlaceDetail', params: { placeId: place.id }, records });

  expect(await screen.findByText('Strudel.')).toBeOnTheScreen();
  expect(screen.queryByText('Last climb.')).toBeNull();
});
