import type { RecordCounts } from '../domain/exportFormat';
import { COLLECTIONS, type Collection } from '../domain/records';
import { formatCount } from './numbers';

const NOUNS: Record<Collection, [singular: string, plural?: string]> = {
  tours: ['tour'],
  places: ['place'],
  waypoints: ['waypoint'],
  diary: ['diary entry', 'diary entries'],
};

/** ["9 places", "1 diary entry"]. A collection without records is left out. */
export function formatRecordCounts(counts: Partial<RecordCounts>): string[] {
  return COLLECTIONS.flatMap((collection) => {
    const count = counts[collection] ?? 0;
    return count > 0 ? formatCount(count, ...NOUNS[collection]) : [];
  });
}

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}
