/**
 * Stores each tour's places with its lines, so that the global map reads no row of `places`. The
 * table is created anew, because a column after `line` could be reached only by reading through it.
 */
export const mapPlacesMigration = `
CREATE TABLE previous_tour_lines AS SELECT * FROM tour_lines;
DROP TABLE tour_lines;

-- places is a JSON array in route order. mapLayers.ts describes its items.
CREATE TABLE tour_lines (
  tour_id TEXT PRIMARY KEY,
  bounds TEXT NOT NULL,
  overview TEXT NOT NULL DEFAULT '[]',
  places TEXT NOT NULL DEFAULT '[]',
  line TEXT NOT NULL DEFAULT '[]'
);

INSERT INTO tour_lines
SELECT tour_id, bounds, overview, (
  SELECT json_group_array(
    json_extract(data, '$.id', '$.name', '$.symbol', '$.color', '$.lat', '$.lon', '$.arrivedAt')
    ORDER BY data ->> 'order', id
  )
  FROM places WHERE tour_id = previous.tour_id AND NOT deleted
), line
FROM previous_tour_lines AS previous;

DROP TABLE previous_tour_lines;
`;
