import { createRandom } from '../../bench/logbook/random';
import { generateTrack } from '../../bench/logbook/track';
import { buildGpx, buildPlaceXml, buildSegmentXml, type PointTuple } from '../../test/gpxFixtures';
import { buildTourFixture } from '../../test/transferFixtures';
import { captureScreen, expect, navigateTo, openApp, test } from '../support';
import { chooseFile, chooseFiles, openShareSheet } from '../support/transfer';

const POINTS_PER_DAY = 400;
const path = generateTrack(createRandom(7), { lat: 46.5, lon: 11.8 }, 3 * POINTS_PER_DAY, 45);

/** Each day has two segments, with `missingCount` points lost between them. */
function buildDayFile(dayIndex: number, name: string, missingCount: number, places = ''): string {
  const points = path
    .slice(dayIndex * POINTS_PER_DAY, (dayIndex + 1) * POINTS_PER_DAY)
    .map(({ lat, lon }, index): PointTuple => {
      const time = new Date(Date.UTC(2025, 6, 12 + dayIndex, 7, index));
      return [lat, lon, time.toISOString()];
    });
  const segments =
    missingCount > 0 ? [points.slice(0, 100), points.slice(100 + missingCount)] : [points];
  return buildGpx(
    places,
    `<trk><name>${name}</name>${segments.map(buildSegmentXml).join('')}</trk>`,
  );
}

const FIRST_DAY = buildDayFile(0, 'Braies to Fanes', 0);
const STATIONS =
  buildPlaceXml('Bolzano', [46.497, 11.358]) + buildPlaceXml('Belluno', [46.143, 12.21]);
const BATCH = {
  'Day 1.gpx': FIRST_DAY,
  'Day 2.gpx': buildDayFile(1, 'Fanes to Lagazuoi', 15),
  'Day 3.gpx': buildDayFile(2, 'Lagazuoi to Passo Duran', 120, STATIONS),
};

test('one file, then a batch that repeats it', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Import');
  await chooseFile(page, 'Day 1.gpx', FIRST_DAY);
  await expect(page.getByRole('checkbox')).toBeChecked();
  await captureScreen(page, 'gpx-one-file');

  await page.getByRole('button', { name: 'Import 1 tour' }).click();
  await expect(page.getByText('Imported 1 tour')).toBeVisible();
  await captureScreen(page, 'gpx-imported');

  await navigateTo(page, 'Import');
  await chooseFiles(page, BATCH);
  await expect(page.getByText('Already in your logbook')).toBeAttached();
  await captureScreen(page, 'gpx-batch');

  await page.getByText('Places that aren’t on a track').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gpx-batch-end');
});

test('combining', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Import');
  await chooseFiles(page, BATCH);
  await page.getByRole('switch', { name: /Combine into one tour/ }).click();
  await captureScreen(page, 'gpx-combined');
});

test('unreadable files', async ({ page }) => {
  const unreadableFiles = {
    'Day 2.gpx': FIRST_DAY.slice(0, 500),
    'Huts.kml': '<kml/>',
    'Old.gpx': '',
  };
  await openApp(page);
  await navigateTo(page, 'Import');
  await chooseFiles(page, unreadableFiles);
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen(page, 'gpx-refused');

  await chooseFiles(page, { 'Day 1.gpx': FIRST_DAY, ...unreadableFiles });
  await expect(page.getByText('3 files left out')).toBeVisible();
  await captureScreen(page, 'gpx-left-out');
});

test('exporting', async ({ page }) => {
  const { tour, records } = buildTourFixture();
  await openApp(page, { records });
  await openShareSheet(page, tour.id, 'Export as GPX');
  await expect(page.getByText('wendlog-alps-by-bike.gpx')).toBeVisible();
  await captureScreen(page, 'gpx-export');
});
