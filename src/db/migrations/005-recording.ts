export const recordingMigration = `
-- At most one row: one tour records at a time.
CREATE TABLE recording (id INTEGER PRIMARY KEY CHECK (id = 1), data TEXT NOT NULL);

-- Every fix of the current recording, so that a repeated batch is recognised and a late one fitted in.
CREATE TABLE recording_fixes (
  timestamp_ms INTEGER PRIMARY KEY,
  data TEXT NOT NULL,
  waypoint_id TEXT
);

CREATE TRIGGER erase_recording AFTER DELETE ON tours
WHEN old.id = (SELECT data ->> 'tourId' FROM recording) BEGIN
  DELETE FROM recording;
  DELETE FROM recording_fixes;
END;
`;
