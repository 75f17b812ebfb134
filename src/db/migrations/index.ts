import { recordsMigration } from './001-records';
import { draftsMigration } from './002-drafts';
import { searchMigration } from './003-search';
import { syncMigration } from './004-sync';
import { recordingMigration } from './005-recording';
import { photosMigration } from './006-photos';
import { mapPlacesMigration } from './007-mapPlaces';

/** `PRAGMA user_version` counts the applied entries. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  recordsMigration,
  draftsMigration,
  searchMigration,
  syncMigration,
  recordingMigration,
  photosMigration,
  mapPlacesMigration,
];
