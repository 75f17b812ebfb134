import type { Database } from '../db/database';
import {
  cachePlaceCountries,
  countPlacesByCountry,
  listPlaceIdsWithoutCountry,
} from '../db/placeCounts';
import { splitIntoBatches } from '../domain/batches';
import { yieldToEventLoop } from './yieldToEventLoop';

/** About 20 ms of lookups without a JIT. */
const BATCH_SIZE = 100;

async function fillCountryCache(database: Database): Promise<void> {
  const placeIds = await listPlaceIdsWithoutCountry(database);
  for (const batch of splitIntoBatches(placeIds, BATCH_SIZE)) {
    await yieldToEventLoop();
    await database.runTransaction((transaction) => cachePlaceCountries(transaction, batch));
  }
}

/** Only places count, so a flight visits no country that it passes over. */
export async function loadCountryCounts(
  database: Database,
): ReturnType<typeof countPlacesByCountry> {
  await fillCountryCache(database);
  return countPlacesByCountry(database);
}
