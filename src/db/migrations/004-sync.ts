function defineOriginTrigger(collection: string): string {
  return `
CREATE TRIGGER keep_${collection}_origin BEFORE UPDATE ON ${collection} BEGIN
  UPDATE outbox SET origin = old.data
  WHERE collection = '${collection}' AND record_id = old.id AND base IS NULL AND origin IS NULL;
END;`;
}

export const syncMigration = `
-- One row. syncState.ts describes its columns.
CREATE TABLE sync_state (
  user_id TEXT,
  email TEXT,
  is_sign_in_due INTEGER NOT NULL DEFAULT 1,
  is_account_deleted INTEGER NOT NULL DEFAULT 0,
  cursor TEXT,
  completed_cursor TEXT,
  purged_through TEXT,
  last_synced_at TEXT
);
INSERT INTO sync_state DEFAULT VALUES;

-- At most one row: the request of the push that the server has not yet answered.
CREATE TABLE pending_push (data TEXT NOT NULL);

-- During a full pull: the synced records that the server has not yet sent again.
CREATE TABLE unconfirmed_records (
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  PRIMARY KEY (collection, record_id)
) WITHOUT ROWID;

-- Tours and places that another device deleted while they had pending edits, until the user is told.
CREATE TABLE remote_deletions (
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  PRIMARY KEY (collection, record_id)
) WITHOUT ROWID;

-- origin is the earliest version of a record without a base. When two devices import one file and
-- edit it before they sync, it is the common ancestor of their versions.
ALTER TABLE outbox ADD COLUMN origin TEXT;
${['tours', 'places', 'waypoints', 'diary'].map(defineOriginTrigger).join('\n')}
`;
