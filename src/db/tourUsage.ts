import type { Connection } from './database';

/** Every tag of a live tour, most used first. */
export async function listUsedTags(connection: Connection): Promise<string[]> {
  const rows = await connection.getAll<{ tag: string }>(
    `SELECT tag.value AS tag FROM live_tours, json_each(live_tours.data, '$.tags') AS tag
     GROUP BY tag.value ORDER BY count(*) DESC, tag.value`,
  );
  return rows.map((row) => row.tag);
}

/** The first of `colors` (upper-case hex) that the fewest live tours have. */
export async function findLeastUsedColor(
  connection: Connection,
  colors: readonly string[],
): Promise<string | undefined> {
  const [row] = await connection.getAll<{ color: string }>(
    `SELECT candidate.value AS color FROM json_each(?) AS candidate
     LEFT JOIN (SELECT upper(data ->> 'color') AS color, count(*) AS tour_count
                FROM live_tours GROUP BY 1) AS used ON used.color = candidate.value
     ORDER BY coalesce(tour_count, 0), candidate.key LIMIT 1`,
    [JSON.stringify(colors)],
  );
  return row?.color;
}
