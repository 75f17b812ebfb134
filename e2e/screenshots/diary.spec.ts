import { buildDiaryEntry, buildPlace, buildTour } from '../../test/factories';
import { captureScreen, expect, navigateTo, openApp, restartApp, test } from '../support';

const tour = buildTour({
  name: 'Iceland Ring Road',
  color: '#FB923C',
  symbol: 'car',
  startDate: '2026-07-02',
  endDate: '2026-07-11',
});
const place = buildPlace({ tourId: tour.id, name: 'Jökulsárlón', lat: 64.048, lon: -16.179 });
const firstEntry = buildDiaryEntry({
  tourId: tour.id,
  date: '2026-07-02',
  text: 'Collected the van in a drizzle and drove east until the light gave out, which it never quite did.',
});
const diary = [
  firstEntry,
  buildDiaryEntry({ tourId: tour.id, date: '2026-07-04', text: 'Black sand all morning.' }),
  buildDiaryEntry({
    placeId: place.id,
    date: '2026-07-04',
    text: 'The icebergs creak. We stayed until our fingers were too cold for the camera.',
  }),
];

test('diary: empty', async ({ page }) => {
  await openApp(page, { records: { tours: [tour], places: [place] } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id, tab: 'diary' });
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreen(page, 'diary-timeline-empty');

  await navigateTo(page, 'DiaryEdit', { placeId: place.id });
  await captureScreen(page, 'diary-editor-new');
  await page.getByRole('textbox', { name: 'Diary text' }).fill('Ice and wind. '.repeat(720));
  await captureScreen(page, 'diary-editor-too-long');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'diary-editor-discard');
});

test('diary: entries and draft', async ({ page }) => {
  await openApp(page, { records: { tours: [tour], places: [place], diary } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id, tab: 'diary' });
  await expect(page.getByText('Day 1')).toBeVisible();
  await captureScreen(page, 'diary-timeline');

  await navigateTo(page, 'DiaryEdit', { entryId: firstEntry.id });
  await captureScreen(page, 'diary-editor');
  await page.getByRole('button', { name: 'Close' }).click();

  await navigateTo(page, 'DiaryEdit', { placeId: place.id });
  await page.getByRole('textbox', { name: 'Diary text' }).last().fill('Came back at midnight and');
  await expect(page.getByText('Draft kept')).toBeVisible();
  await restartApp(page);
  await navigateTo(page, 'PlaceDetail', { placeId: place.id });
  await page.getByText(/The icebergs creak/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'diary-place-with-draft');
});
