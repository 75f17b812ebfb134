import { getGapM, getLineLengthM } from '../geo/distance';
import type { Place, Waypoint } from '../records';
import { insertOrphans } from './orphans';

/** A place and the waypoints that follow it. Only the first leg of a route has no place. */
export interface Leg {
  place: Place | null;
  waypoints: Waypoint[];
}

function compareStrings(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

export function comparePlaces(left: Place, right: Place): number {
  return left.order - right.order || compareStrings(left.id, right.id);
}

function compareWaypoints(left: Waypoint, right: Waypoint): number {
  return left.seq - right.seq || compareStrings(left.id, right.id);
}

function groupWaypointsByPlaceId(waypoints: readonly Waypoint[]): Map<string | null, Waypoint[]> {
  const groups = new Map<string | null, Waypoint[]>();
  for (const waypoint of waypoints) {
    const group = groups.get(waypoint.afterPlaceId);
    if (group) group.push(waypoint);
    else groups.set(waypoint.afterPlaceId, [waypoint]);
  }
  groups.forEach((group) => group.sort(compareWaypoints));
  return groups;
}

/**
 * Orders a tour's live places and waypoints into legs. Waypoints whose `afterPlaceId` names none of
 * `places` join, unchanged, the leg that `insertOrphans` puts before them.
 */
export function buildRoute(places: readonly Place[], waypoints: readonly Waypoint[]): Leg[] {
  const groups = groupWaypointsByPlaceId(waypoints);
  const liveLegs = [null, ...[...places].sort(comparePlaces)].map((place) => ({
    place,
    waypoints: groups.get(place?.id ?? null) ?? [],
  }));

  const placeIds = new Set(places.map((place) => place.id));
  const missingPlaceIds = [...groups.keys()].filter((id) => id !== null && !placeIds.has(id));
  const orphanedPaths = missingPlaceIds.sort().map((placeId) => groups.get(placeId)!);

  const legs: Leg[] = [];
  for (const leg of insertOrphans(liveLegs, orphanedPaths)) {
    const previousLeg = legs.at(-1);
    if (leg.place || !previousLeg) legs.push(leg);
    else previousLeg.waypoints = previousLeg.waypoints.concat(leg.waypoints);
  }
  return legs;
}

/** Finds a waypoint's leg, and its index in that leg. */
export function locateWaypoint(
  legs: readonly Leg[],
  waypointId: string | null,
): { legIndex: number; waypointIndex: number } | null {
  for (const [legIndex, leg] of legs.entries()) {
    const waypointIndex = leg.waypoints.findIndex((waypoint) => waypoint.id === waypointId);
    if (waypointIndex >= 0) return { legIndex, waypointIndex };
  }
  return null;
}

export function getRoutePlaces(legs: readonly Leg[]): Place[] {
  return legs.flatMap((leg) => leg.place ?? []);
}

export function getRoutePoints(legs: readonly Leg[]): (Place | Waypoint)[] {
  return legs.flatMap(({ place, waypoints }) => (place ? [place, ...waypoints] : waypoints));
}

/** Returns, for each leg, the distance from its start to the next place. */
export function getLegDistancesM(legs: readonly Leg[]): number[] {
  return legs.map((leg, index) => {
    const points = getRoutePoints([leg]);
    return getLineLengthM(points) + getGapM(points.at(-1), legs[index + 1]?.place);
  });
}

/**
 * Gives `waypoints` the `afterPlaceId` and an increasing `seq` that store them as one leg in this
 * order. A waypoint that needs no change is returned as the same object.
 */
export function assignToLeg(waypoints: readonly Waypoint[], placeId: string | null): Waypoint[] {
  let previous: Waypoint | undefined;
  return waypoints.map((waypoint) => {
    const isInOrder = !previous || compareWaypoints(previous, waypoint) < 0;
    const seq = previous && !isInOrder ? previous.seq + 1 : waypoint.seq;
    const isUnchanged = isInOrder && waypoint.afterPlaceId === placeId;
    previous = isUnchanged ? waypoint : { ...waypoint, afterPlaceId: placeId, seq };
    return previous;
  });
}

/** Returns the route's waypoints in order, each naming the leg that it is drawn in. */
export function resolveWaypoints(legs: readonly Leg[]): Waypoint[] {
  return legs.flatMap((leg) => assignToLeg(leg.waypoints, leg.place?.id ?? null));
}
