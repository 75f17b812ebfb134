import type { Database } from '../db/database';
import {
  cachePlaceCountries,
  countPlacesByCountry,
  listPlaceIdsWithoutCountry,
} from '../db/placeCounts';
import { splitIntoBatches } from '../domain/batches';
import { loadCountryLookup } from '../domain/stats/countries';
import { yieldToEventLoop } from './yieldToEventLoop';

/** About 20 ms of lookups without a JIT. */
const BATCH_SIZE = 100;

async function fillCountryCache(database: Database): Promise<void> {
  const placeIds = await listPlaceIdsWithoutCountry(database);
  if (placeIds.length === 0) return;
  const findCountry = await loadCountryLookup();
  for (const batch of splitIntoBatches(placeIds, BATCH_SIZE)) {
    await yieldToEventLoop();
    await database.runTransaction((transaction) =>
      cachePlaceCountries(transaction, batch, findCountry),
    );
  }
}

/** Only places count, so a flight visits no country that it passes over. */
export async function loadCountryCounts(
  database: Database,
): ReturnType<typeof countPlacesByCountry> {
  await fillCountryCache(database);
  return countPlacesByCountry(database);
}
