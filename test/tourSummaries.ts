import type { TourSummary } from '../src/domain/route/summary';
import { buildTour } from './factories';

export function buildTourSummary(overrides: Partial<TourSummary> = {}): TourSummary {
  return { ...buildTour(), distanceM: 0, placeCount: 0, sketch: '', ...overrides };
}
