/** The data that search and statistics derive from tours, places and diary entries. */
export const searchMigration = `
-- The normalised text of each record that is not deleted. The key keeps a tour's rows together.
-- tour_id is '' for a diary entry whose place is deleted or has not arrived yet.
CREATE TABLE search_texts (
  tour_id TEXT NOT NULL,
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (tour_id, collection, record_id)
) WITHOUT ROWID;
CREATE UNIQUE INDEX search_texts_by_record ON search_texts (record_id, collection);

CREATE TRIGGER erase_tour_search_text AFTER DELETE ON tours BEGIN
  DELETE FROM search_texts WHERE record_id = old.id AND collection = 'tours';
END;

CREATE TRIGGER erase_place_search_text AFTER DELETE ON places BEGIN
  DELETE FROM search_texts WHERE record_id = old.id AND collection = 'places';
  UPDATE search_texts SET tour_id = ''
  WHERE record_id IN (SELECT id FROM diary WHERE place_id = old.id) AND collection = 'diary';
END;

CREATE TRIGGER erase_diary_search_text AFTER DELETE ON diary BEGIN
  DELETE FROM search_texts WHERE record_id = old.id AND collection = 'diary';
END;

-- A cache that search fills on demand: all of a tour's text in one row, which is scanned about
-- twice as fast as one row for each record.
CREATE TABLE tour_search_texts (tour_id TEXT PRIMARY KEY, text TEXT NOT NULL);

CREATE TRIGGER search_text_inserted AFTER INSERT ON search_texts BEGIN
  DELETE FROM tour_search_texts WHERE tour_id = new.tour_id;
END;

CREATE TRIGGER search_text_updated AFTER UPDATE ON search_texts BEGIN
  DELETE FROM tour_search_texts WHERE tour_id = old.tour_id OR tour_id = new.tour_id;
END;

CREATE TRIGGER search_text_deleted AFTER DELETE ON search_texts BEGIN
  DELETE FROM tour_search_texts WHERE tour_id = old.tour_id;
END;

-- A cache that statistics fill on demand. code is NULL for a place that is in no country.
CREATE TABLE place_countries (place_id TEXT PRIMARY KEY, code TEXT, name TEXT) WITHOUT ROWID;

CREATE TRIGGER erase_moved_place_country AFTER UPDATE ON places
WHEN old.lat != new.lat OR old.lon != new.lon BEGIN
  DELETE FROM place_countries WHERE place_id = old.id;
END;

CREATE TRIGGER erase_place_country AFTER DELETE ON places BEGIN
  DELETE FROM place_countries WHERE place_id = old.id;
END;
`;
