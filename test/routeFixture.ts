import type { Database } from '../src/db/database';
import { getRoute } from '../src/db/recordReader';
import type { LatLon } from '../src/domain/geo/coordinates';
import type { Place, Tour, Waypoint } from '../src/domain/records';
import { getRoutePoints } from '../src/domain/route/route';
import { createTestDatabase } from './database';
import { buildPlace, buildTour, buildWaypoint } from './factories';

const KM_PER_DEGREE = 111.195;

/** Returns the position this many kilometres east and north of 0°, 0°. */
export function toPosition(eastKm: number, northKm = 0): LatLon {
  return { lat: northKm / KM_PER_DEGREE, lon: eastKm / KM_PER_DEGREE };
}

/** A number is a waypoint that many kilometres east; an object with a name is a place. */
type RouteItem = number | (LatLon & Partial<Place & Waypoint>);

export function buildNamedPosition(name: string, eastKm: number, northKm = 0): RouteItem {
  return { name, ...toPosition(eastKm, northKm) };
}

interface RouteFixture {
  database: Database;
  tour: Tour;
  places: Place[];
  waypoints: Waypoint[];
  /** Returns the stored route: a name for each place, the kilometres east for each waypoint. */
  describeRoute: () => Promise<(string | number)[]>;
}

export async function createRouteFixture(items: RouteItem[]): Promise<RouteFixture> {
  const tour = buildTour({ type: 'car' });
  const places: Place[] = [];
  const waypoints: Waypoint[] = [];
  for (const item of items) {
    const fields = typeof item === 'number' ? toPosition(item) : item;
    if ('name' in fields) {
      places.push(buildPlace({ tourId: tour.id, order: places.length, ...fields }));
    } else {
      const leg = { afterPlaceId: places.at(-1)?.id ?? null, seq: waypoints.length };
      waypoints.push(buildWaypoint({ tourId: tour.id, ...leg, ...fields }));
    }
  }
  const database = await createTestDatabase({ tours: [tour], places, waypoints });
  const describeRoute = async (): Promise<(string | number)[]> =>
    getRoutePoints(await getRoute(database, tour.id)).map((point) =>
      'name' in point ? point.name : Number((point.lon * KM_PER_DEGREE).toFixed(2)),
    );
  return { database, tour, places, waypoints, describeRoute };
}
