import type { Page } from '@playwright/test';

import type { Place } from '../src/domain/records';
import { buildPlaces, buildTour } from '../test/factories';
import { expect, getButton, openApp, restartApp, runControl, test } from './support';

/** In a browser, a press begins only after a short delay. */
const HOLD_DURATION_MS = 300;

const THREE_PLACES = [
  { name: 'Munich', lat: 48.137, lon: 11.575 },
  { name: 'Innsbruck', lat: 47.269, lon: 11.404 },
  { name: 'Salzburg', lat: 47.81, lon: 13.055 },
];

async function openTour(page: Page, places: Partial<Place>[] = []): Promise<void> {
  const tour = buildTour();
  await openApp(page, { records: { tours: [tour], places: buildPlaces(tour.id, places) } });
  await page.getByTestId('tour-row').click();
}

async function addPlaceByCoordinates(page: Page, name: string, lat: string, lon: string) {
  await getButton(page, 'Add place').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Latitude' }).fill(lat);
  await page.getByRole('textbox', { name: 'Longitude' }).fill(lon);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
}

async function expandSheet(page: Page): Promise<void> {
  await getButton(page, 'Expand the panel').click();
  await expect(getButton(page, 'Show the map')).toBeVisible();
}

async function dragRow(page: Page, fromIndex: number, toIndex: number): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const target = (await handles.nth(toIndex).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
}

/** Returns the names of the markers at the first and the last vertex of the map's line. */
async function getLineEnds(page: Page): Promise<(string | null)[]> {
  const path = (await page.getByTestId('map-line').last().getAttribute('d')) ?? '';
  const numbers = path.match(/-?[\d.]+/g)?.map(Number) ?? [];
  return page.evaluate(
    (vertices) =>
      vertices.map(([x = 0, y = 0]) => {
        const marker = document.elementFromPoint(x, y)?.closest('[data-testid="map-marker"]');
        return marker?.getAttribute('aria-label') ?? null;
      }),
    [numbers.slice(0, 2), numbers.slice(-2)],
  );
}

test('acceptance 3: places at 48/11 and 48/12 are 74.4 km apart', async ({ page }) => {
  await openTour(page);

  await addPlaceByCoordinates(page, 'West', '48.0', '11.0');
  await addPlaceByCoordinates(page, 'East', '48.0', '12.0');

  await expect(page.getByRole('group', { name: '74.4 km' })).toBeVisible();
});

test('acceptance 4: dragging the third place to first survives a restart', async ({ page }) => {
  await openTour(page, THREE_PLACES);
  await expect.poll(() => getLineEnds(page)).toEqual(['Munich', 'Salzburg']);

  await dragRow(page, 2, 0);
  await expect(page.getByText('Moved to position 1 of 3')).toBeVisible();
  await restartApp(page);
  await page.getByTestId('tour-row').click();

  await expect(page.getByTestId('place-row')).toHaveText([/Salzburg/, /Munich/, /Innsbruck/]);
  await expect.poll(() => getLineEnds(page)).toEqual(['Salzburg', 'Innsbruck']);
});

test('a row can be dragged down in the expanded sheet, and Undo returns it', async ({ page }) => {
  await openTour(page, THREE_PLACES);
  await expandSheet(page);
  await dragRow(page, 0, 1);
  await expect(page.getByTestId('place-row')).toHaveText([/Innsbruck/, /Munich/, /Salzburg/]);

  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('place-row')).toHaveText([/Munich/, /Innsbruck/, /Salzburg/]);
});

test('dragging the header expands the sheet', async ({ page }) => {
  await openTour(page, THREE_PLACES);
  await page.getByRole('group', { name: '3 places' }).hover();

  await page.mouse.down();
  await page.mouse.move(200, 150, { steps: 20 });
  await page.mouse.up();

  await expect(getButton(page, 'Show the map')).toBeVisible();
});

test('the sheet keeps its height while a form covers the tour', async ({ page }) => {
  await openTour(page, THREE_PLACES);
  await expandSheet(page);
  await getButton(page, 'Add place').click();
  await page.getByRole('searchbox').fill('innsb');
  await expect(page.getByText(/OpenStreetMap/)).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Show the map')).toBeVisible();
  await expect(page.getByTestId('place-row').last()).toBeInViewport({ ratio: 1 });
});

for (const [edge, y] of [
  ['top', 1],
  ['bottom', 43],
] as const) {
  test(`"Add a place here" responds at the ${edge} of a 44 pt target`, async ({ page }) => {
    await openTour(page, THREE_PLACES);

    await getButton(page, 'Add a place here, after Munich').click({ position: { x: 20, y } });

    await expect(page.getByRole('searchbox')).toBeVisible();
  });
}

test('Undo brings a deleted place back into the list', async ({ page }) => {
  await openTour(page, THREE_PLACES);
  const rows = page.getByTestId('place-row');
  await rows.first().click();
  await rows.first().click();
  await getButton(page, 'Edit place').click();
  await getButton(page, 'Delete place').click();

  await getButton(page, 'Undo').click();

  await expect(rows).toHaveText([/Munich/, /Innsbruck/, /Salzburg/]);
});

test('the list scrolls to a place that has been added', async ({ page }) => {
  await openTour(page, Array(40).fill({}));

  await addPlaceByCoordinates(page, 'Newest', '48', '11');

  await expect(page.getByTestId('place-row').filter({ hasText: 'Newest' })).toBeInViewport();
});

test('after typing an address, a stop is added in three taps', async ({ page }) => {
  await openTour(page);

  await getButton(page, 'Add place').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('innsb');
  await page.getByRole('button', { name: /Tyrol, Austria/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('place-row')).toHaveText([/Innsbruck/]);
});

test('"Save and add next" focuses the search field and keeps the map', async ({ page }) => {
  await openTour(page);
  await getButton(page, 'Add place').click();
  await page.getByRole('searchbox').fill('venice');
  await page.getByRole('button', { name: /Veneto/ }).click();
  const map = page.getByTestId('map').last();
  await expect(map).toHaveAttribute('data-lat', /^45\.43/);

  await getButton(page, 'Save and add next').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
  await expect(map).toHaveAttribute('data-lat', /^45\.43/);
});

test('a double tap on Done does not reach the Record button behind it', async ({ page }) => {
  await openTour(page);
  await getButton(page, 'Add place').click();
  await page.getByRole('searchbox').fill('48.1, 11.5');
  await page.getByRole('button', { name: /Use these coordinates/ }).click();
  await getButton(page, 'Save and add next').click();

  await getButton(page, 'Done').dblclick({ delay: 60 });

  await page.getByTestId('place-row').click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a long-press on the map adds a place under the proposed name', async ({ page }) => {
  await openTour(page, THREE_PLACES);

  await page.getByTestId('map').click({ position: { x: 250, y: 330 }, delay: 700 });
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('place-row').last()).toHaveText(/Stop 4/);
});

test('the current location becomes a place', async ({ page }) => {
  await openTour(page);
  await runControl(page, 'grantLocation');
  await getButton(page, 'Add place').click();

  await getButton(page, 'My location').click();
  await expect(getButton(page, 'Pin')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('place-row')).toHaveText([/Stop 1/]);
});

test('a drag handle that is tapped leaves the list usable', async ({ page }) => {
  await openTour(page, THREE_PLACES);

  await page.getByTestId('drag-handle').first().click({ delay: 200 });
  await page.getByTestId('place-row').first().click();

  await expect(page.getByTestId('place-row').first()).toHaveText(/Open/);
});

test('a marker scrolls a list of 500 places to its row', async ({ page }) => {
  const places = Array.from({ length: 499 }, (_, index) => ({ lon: 11 + index / 10_000 }));
  await openTour(page, [...places, { name: 'Vienna', lat: 48.21, lon: 16.37 }]);

  await getButton(page, 'Vienna').click();

  await expect(page.getByTestId('place-row').filter({ hasText: 'Vienna' })).toBeInViewport();
  expect(await page.getByTestId('place-row').count()).toBeLessThan(60);
});
