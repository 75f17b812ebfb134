import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestDatabase, seedRecords } from '../../../test/database';
import { buildDiaryEntry, buildPlaces, buildTour } from '../../../test/factories';
import { changeText, pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../stores/settingsStore';

const alps = buildTour({ name: 'Alps', tags: ['with friends'], notes: 'Two punctures.' });
const baltic = buildTour({ name: 'Baltic', startDate: '2023-06-01', endDate: '2023-06-02' });
const places = buildPlaces(alps.id, [
  { name: 'Große Straße', lat: 48, lon: 11 },
  { name: 'Summit', lat: 48, lon: 12 },
]);
const entry = buildDiaryEntry({ tourId: alps.id, text: 'A marmot whistled.' });
const records = { tours: [alps, baltic], places, diary: [entry] };

function getTourNames() {
  return screen.queryAllByText(/^(Alps|Baltic)$/).map((text) => text.props.children);
}

async function searchTours(query: string) {
  await changeText('Search tours, notes, diary', query);
}

test('an empty logbook leads to a new tour', async () => {
  await renderApp();

  await pressControl('New tour');

  expect(getCurrentRoute()?.name).toBe('TourEdit');
});

test('a year heading shows the totals of its year', async () => {
  await renderApp({ records });

  expect(await screen.findByText('1 tour · 74.4 km')).toBeOnTheScreen();
});

test('a row opens its tour', async () => {
  await renderApp({ records });

  await pressControl(/Baltic/);

  expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: baltic.id } });
});

test('a long list mounts only its first rows', async () => {
  await renderApp({ records: { tours: Array.from({ length: 500 }, () => buildTour()) } });

  expect((await screen.findAllByTestId('tour-row')).length).toBeLessThan(50);
});

test('a failed load can be retried', async () => {
  const database = await createTestDatabase(records);
  await database.run('ALTER TABLE tour_summaries RENAME TO missing_summaries');
  await renderApp({ database });
  await screen.findByText('Couldn’t load your tours');
  await database.run('ALTER TABLE missing_summaries RENAME TO tour_summaries');

  await pressControl('Try again');

  expect(await screen.findByText('Alps')).toBeOnTheScreen();
});

describe('sorting', () => {
  test('the sheet changes the order', async () => {
    await renderApp({ records });
    await pressControl('Sort: Newest first');

    await pressControl('Oldest first', 'radio');

    expect(getTourNames()).toEqual(['Baltic', 'Alps']);
  });

  test('the order follows the default sort in Settings', async () => {
    await renderApp({ records });
    await screen.findByText('Alps');

    act(() => updateSettings({ defaultSort: 'name-desc' }));

    expect(getTourNames()).toEqual(['Baltic', 'Alps']);
  });

  test('an order other than by date has no year headings', async () => {
    updateSettings({ defaultSort: 'name-asc' });
    await renderApp({ records });
    await screen.findByText('Alps');

    expect(screen.queryByText('2024')).toBeNull();
  });
});

describe('search', () => {
  test.each([
    ['alp', 'Alp'],
    ['FRIENDS', 'friends'],
    ['puncture', 'puncture'],
    ['strasse', 'Straße'],
    ['marmot', 'marmot'],
  ])('%s highlights %s', async (query, expectedText) => {
    await renderApp({ records });

    await searchTours(query);

    expect(await screen.findByTestId('search-highlight')).toHaveTextContent(expectedText);
  });

  test.each([
    ['summit', { name: 'PlaceDetail', params: { placeId: places[1]?.id } }],
    ['marmot', { name: 'DiaryEdit', params: { entryId: entry.id } }],
    ['puncture', { name: 'TourDetail', params: { tourId: alps.id, tab: 'notes' } }],
  ])('the match for %s opens directly', async (query, expectedRoute) => {
    await renderApp({ records });
    await searchTours(query);

    await userEvent.press(await screen.findByTestId('search-match'));

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('matches beyond the first three are shown on request', async () => {
    const huts = buildPlaces(alps.id, new Array(5).fill({ name: 'Hut' }));
    await renderApp({ records: { tours: [alps], places: huts } });
    await searchTours('hut');

    await pressControl('2 more matches');

    await waitFor(() => expect(screen.getAllByTestId('search-match')).toHaveLength(5));
  });

  test('the results follow an edit', async () => {
    const { database } = await renderApp({ records });
    await searchTours('ferry');
    await screen.findByText('No tours match');

    await act(() => seedRecords(database, { tours: [{ ...baltic, notes: 'By ferry' }] }));

    expect(await screen.findByText('Baltic')).toBeOnTheScreen();
  });

  test('the no-results state clears the filter', async () => {
    await renderApp({ records });
    await searchTours('zeppelin');

    await pressControl('Clear filter');

    await waitFor(() => expect(getTourNames()).toEqual(['Alps', 'Baltic']));
  });
});

describe('chips', () => {
  async function selectYear2023() {
    await pressControl('Year');
    await pressControl('2023, 1 tour', 'checkbox');
    await pressControl('Show 1 tour');
  }

  test('a value filters the list', async () => {
    await renderApp({ records });

    await selectYear2023();

    expect(getTourNames()).toEqual(['Baltic']);
  });

  test('a new tour is listed although the filter excluded it', async () => {
    await renderApp({ records });
    await selectYear2023();
    await pressControl('New tour');
    await changeText('Name', 'Crete');

    await pressControl('Save');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Crete/ })).toBeOnTheScreen();
  });

  test('an active chip clears its values', async () => {
    await renderApp({ records });
    await selectYear2023();

    await pressControl('Clear year filter');

    expect(getTourNames()).toEqual(['Alps', 'Baltic']);
  });
});
