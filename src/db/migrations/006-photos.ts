/**
 * The result of each location lookup in the photo library, on this device only. Matches are derived
 * from it on each visit, so they follow every change to a place or a setting.
 */
export const photosMigration = `
CREATE TABLE photo_lookups (
  asset_id TEXT PRIMARY KEY,
  taken_at_ms INTEGER AS (data ->> 'takenAtMs') STORED,
  data TEXT NOT NULL
);
CREATE INDEX photo_lookups_by_time ON photo_lookups (taken_at_ms);

CREATE INDEX places_by_position ON places (lat, lon);
`;
