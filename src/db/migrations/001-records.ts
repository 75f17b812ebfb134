/**
 * Each record is stored as the JSON that is exported and synced, so that it comes back exactly.
 * The fields that queries use are generated columns. There are no foreign keys, because sync can
 * deliver a child before its parent; the live_ views hide a record without a live parent.
 */
export const recordsMigration = `
CREATE TABLE tours (
  id TEXT PRIMARY KEY,
  deleted INTEGER AS (data ->> 'deleted') STORED,
  updated_at TEXT AS (data ->> 'updatedAt'),
  data TEXT NOT NULL
);

CREATE TABLE places (
  id TEXT PRIMARY KEY,
  tour_id TEXT AS (data ->> 'tourId') STORED,
  kind TEXT AS (data ->> 'kind') STORED,
  lat REAL AS (data ->> 'lat') STORED,
  lon REAL AS (data ->> 'lon') STORED,
  deleted INTEGER AS (data ->> 'deleted') STORED,
  updated_at TEXT AS (data ->> 'updatedAt'),
  data TEXT NOT NULL
);
CREATE INDEX places_by_tour ON places (tour_id);
CREATE INDEX deleted_places ON places (updated_at) WHERE deleted;

CREATE TABLE waypoints (
  id TEXT PRIMARY KEY,
  tour_id TEXT AS (data ->> 'tourId'),
  deleted INTEGER AS (data ->> 'deleted') STORED,
  updated_at TEXT AS (data ->> 'updatedAt'),
  data TEXT NOT NULL
);
CREATE INDEX waypoints_by_tour ON waypoints (tour_id);
CREATE INDEX deleted_waypoints ON waypoints (updated_at) WHERE deleted;

CREATE TABLE diary (
  id TEXT PRIMARY KEY,
  tour_id TEXT AS (data ->> 'tourId') STORED,
  place_id TEXT AS (data ->> 'placeId') STORED,
  deleted INTEGER AS (data ->> 'deleted') STORED,
  updated_at TEXT AS (data ->> 'updatedAt'),
  data TEXT NOT NULL
);
CREATE INDEX diary_by_tour ON diary (tour_id);
CREATE INDEX diary_by_place ON diary (place_id);
CREATE INDEX deleted_diary ON diary (updated_at) WHERE deleted;

CREATE VIEW live_tours AS SELECT * FROM tours WHERE NOT deleted;

CREATE VIEW live_places AS
  SELECT places.* FROM places JOIN live_tours ON live_tours.id = places.tour_id
  WHERE NOT places.deleted;

CREATE VIEW live_waypoints AS
  SELECT waypoints.* FROM waypoints JOIN live_tours ON live_tours.id = waypoints.tour_id
  WHERE NOT waypoints.deleted;

-- owner_tour_id is the entry's tour, directly or through its place.
CREATE VIEW live_diary AS
  SELECT diary.*, live_tours.id AS owner_tour_id
  FROM diary JOIN live_tours ON live_tours.id = diary.tour_id WHERE NOT diary.deleted
  UNION ALL
  SELECT diary.*, live_places.tour_id
  FROM diary JOIN live_places ON live_places.id = diary.place_id WHERE NOT diary.deleted;

-- One row for each record with unsent changes. base is its last synced version, if it has one.
-- failure is the reason for which the server refused it.
CREATE TABLE outbox (
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  base TEXT,
  failure TEXT,
  PRIMARY KEY (collection, record_id)
) WITHOUT ROWID;

CREATE TABLE tour_summaries (
  tour_id TEXT PRIMARY KEY,
  distance_m REAL NOT NULL,
  place_count INTEGER NOT NULL,
  sketch TEXT NOT NULL
);

-- Apart from tour_summaries, so that the list reads no page that holds a line.
CREATE TABLE tour_lines (
  tour_id TEXT PRIMARY KEY,
  bounds TEXT NOT NULL,
  overview TEXT NOT NULL DEFAULT '[]',
  line TEXT NOT NULL DEFAULT '[]'
);

-- Tours whose route has changed since their summary and line were derived.
CREATE TABLE stale_tours (tour_id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TRIGGER erase_derived_tour_data AFTER DELETE ON tours BEGIN
  DELETE FROM tour_summaries WHERE tour_id = old.id;
  DELETE FROM tour_lines WHERE tour_id = old.id;
END;
`;
