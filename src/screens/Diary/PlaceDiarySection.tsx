import type { Place } from '../../domain/records';

export function PlaceDiarySection(_props: { place: Place }): null {
  return null;
}
