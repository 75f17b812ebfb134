import { createHash } from 'node:crypto';

import type { ExportFile, RecordSet, Tour } from '../src/domain/records';
import { buildDiaryEntry, buildLeg, buildPlace, buildTour } from './factories';

/** One tour with two places, a leg between them, and an entry for the tour and for a place. */
export function buildTourFixture(tourOverrides: Partial<Tour> = {}) {
  const tour = buildTour({ notes: 'Bring a pump.', tags: ['summer'], ...tourOverrides });
  const tourId = tour.id;
  const start = buildPlace({ tourId, name: 'Munich', lat: 48.137, lon: 11.575, notes: 'Gate 4' });
  const end = buildPlace({ tourId, order: 1 });
  const waypoints = buildLeg(tourId, start.id, [
    { lat: 47.86, lon: 12.12 },
    { lat: 47.58, lon: 12.17 },
  ]);
  const tourEntry = buildDiaryEntry({ tourId });
  const placeEntry = buildDiaryEntry({
    placeId: end.id,
    date: '2024-08-04',
    text: 'Café, 京都 🌦️',
  });
  const records = {
    tours: [tour],
    places: [start, end],
    waypoints,
    diary: [tourEntry, placeEntry],
  };
  return { tour, start, end, tourEntry, placeEntry, records };
}

export function buildExportFile(records: Partial<RecordSet>): ExportFile {
  const header = { formatVersion: 1, exportedAt: '2024-09-03T12:00:00.000Z' } as const;
  return { ...header, tours: [], places: [], waypoints: [], diary: [], ...records };
}

/** The same text for the same length, with six bits of entropy in each character. */
export function buildIncompressibleText(length: number): string {
  return createHash('shake256', { outputLength: length }).digest('base64').slice(0, length);
}
