import type { Page } from '@playwright/test';

import { buildDemoLogbook } from '../../dev/demo/buildDemoLogbook';
import { navigateTo } from './app';

export async function openDemoPlace(page: Page, name: string): Promise<void> {
  const place = buildDemoLogbook().places.find((candidate) => candidate.name === name);
  if (!place) throw new Error(`The demo logbook has no place named "${name}".`);
  await navigateTo(page, 'PlaceDetail', { placeId: place.id });
}
