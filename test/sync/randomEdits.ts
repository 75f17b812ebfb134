import { pickItem, type Random } from '../../bench/logbook/random';
import { createId } from '../../src/device/createId';
import type { Collection, LogRecord, RecordSet } from '../../src/domain/records';
import { buildDiaryEntry, buildPlace, buildTour, buildWaypoint } from '../factories';
import type { Device } from './device';

/** Each piece of written text is a unique word, such as `w12;`, whose fate can be checked. */
export interface WordLedger {
  written: string[];
  /** Overwritten by a user who saw them, or expired as part of a tombstone. */
  discarded: Set<string>;
  /** In a record when a user deleted it. */
  deleted: Set<string>;
}

interface EditContext {
  device: Device;
  /** What the device holds. */
  records: RecordSet;
  random: Random;
  ledger: WordLedger;
}

const TEXT_FIELDS = { tours: 'notes', places: 'notes', diary: 'text' } as const;
const TEXT_COLLECTIONS = ['tours', 'places', 'diary'] as const;

export function listWords(value: unknown): string[] {
  return JSON.stringify(value).match(/w\d+;/g) ?? [];
}

function createWord({ written }: WordLedger): string {
  written.push(`w${written.length};`);
  return written.at(-1)!;
}

function createIdentity() {
  return { id: createId(), updatedAt: new Date(Date.now()).toISOString() };
}

function pickRecord({ records, random }: EditContext, collection: Collection, deleted = false) {
  const candidates = (records[collection] as LogRecord[]).filter(
    (record) => record.deleted === deleted,
  );
  return candidates.length > 0 ? pickItem(random, candidates) : undefined;
}

function addTour({ device, ledger }: EditContext) {
  return device.add({ tours: [buildTour({ ...createIdentity(), notes: createWord(ledger) })] });
}

async function addRoutePoints(context: EditContext) {
  const { device, records, random, ledger } = context;
  const tourId = pickRecord(context, 'tours')?.id;
  if (!tourId) return;
  const point = {
    tourId,
    lat: pickItem(random, [47, 48, 49]),
    lon: pickItem(random, [10, 11, 12]),
  };
  const fields = { order: records.places.length, notes: createWord(ledger) };
  const place = buildPlace({ ...createIdentity(), ...point, ...fields });
  const waypoint = buildWaypoint({ ...createIdentity(), tourId, afterPlaceId: place.id });
  await device.add({ places: [place], waypoints: [waypoint] });
}

async function addDiaryEntry(context: EditContext) {
  const collection = pickItem(context.random, ['tours', 'places'] as const);
  const ownerId = pickRecord(context, collection)?.id;
  if (!ownerId) return;
  const owner = collection === 'tours' ? { tourId: ownerId } : { placeId: ownerId };
  const text = createWord(context.ledger);
  await context.device.add({ diary: [buildDiaryEntry({ ...createIdentity(), ...owner, text })] });
}

async function writeText(context: EditContext) {
  const { device, random, ledger } = context;
  const collection = pickItem(random, TEXT_COLLECTIONS);
  const record = pickRecord(context, collection);
  if (!record) return;
  const keptWords = pickItem(random, [listWords(record), listWords(record), []]);
  if (keptWords.length === 0) listWords(record).forEach((word) => ledger.discarded.add(word));
  const text = [...keptWords, createWord(ledger)].join(' ');
  await device.edit({ [collection]: [{ id: record.id, [TEXT_FIELDS[collection]]: text }] });
}

async function renameTour(context: EditContext) {
  const id = pickRecord(context, 'tours')?.id;
  const name = pickItem(context.random, ['Alps', 'Baltic', 'Corsica']);
  if (id) await context.device.edit({ tours: [{ id, name }] });
}

async function reversePlaces(context: EditContext) {
  const tourId = pickRecord(context, 'tours')?.id;
  const places = context.records.places
    .filter((place) => place.tourId === tourId && !place.deleted)
    .sort((left, right) => right.order - left.order);
  await context.device.edit({ places: places.map(({ id }, order) => ({ id, order })) });
}

async function deleteRecord(context: EditContext) {
  const collection = pickItem(context.random, [...TEXT_COLLECTIONS, 'waypoints'] as const);
  const record = pickRecord(context, collection);
  if (!record) return;
  listWords(record).forEach((word) => context.ledger.deleted.add(word));
  await context.device.edit({ [collection]: [{ id: record.id, deleted: true }] });
}

async function restoreRecord(context: EditContext) {
  const collection = pickItem(context.random, TEXT_COLLECTIONS);
  const id = pickRecord(context, collection, true)?.id;
  if (id) await context.device.edit({ [collection]: [{ id, deleted: false }] });
}

const WEIGHTED_EDITS = [
  [addTour, 1],
  [addRoutePoints, 2],
  [addDiaryEntry, 2],
  [writeText, 9],
  [renameTour, 1],
  [reversePlaces, 2],
  [deleteRecord, 4],
  [restoreRecord, 2],
] as const;
const EDITS = WEIGHTED_EDITS.flatMap(([edit, weight]) => Array<typeof edit>(weight).fill(edit));

export async function applyRandomEdit(device: Device, random: Random, ledger: WordLedger) {
  const records = await device.read();
  const edit = records.tours.length === 0 ? addTour : pickItem(random, EDITS);
  await edit({ device, records, random, ledger });
}
