import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase, type Database } from '../../db/database';

let pendingDatabase: Promise<Database> | undefined;

/** The screens and the background task share one instance, and with it one mutex. */
export function openPhoneDatabase(): Promise<Database> {
  pendingDatabase ??= openDatabaseAsync('wendlog.db')
    .then(openDatabase)
    .catch((error: unknown) => {
      pendingDatabase = undefined;
      throw error;
    });
  return pendingDatabase;
}
