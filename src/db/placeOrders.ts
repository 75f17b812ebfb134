import type { Place } from '../domain/records';
import type { Connection } from './database';

/** Returns the tour's places in order, including the deleted ones, which may yet be restored. */
export function listPlaceOrders(
  connection: Connection,
  tourId: string,
): Promise<Pick<Place, 'id' | 'order'>[]> {
  return connection.getAll(
    `SELECT id, data ->> 'order' AS "order" FROM places WHERE tour_id = ? ORDER BY "order", id`,
    [tourId],
  );
}
