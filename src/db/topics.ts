/** Changes when a tour, place or diary entry does, or the summary derived from a route. */
export const LOGBOOK_TOPIC = 'logbook';

/** Changes when a local write is queued for sync. */
export const OUTBOX_TOPIC = 'outbox';

/** Changes when a place or waypoint of the tour does. */
export function getRouteTopic(tourId: string): string {
  return `route:${tourId}`;
}
