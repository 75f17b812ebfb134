import type { Place } from '../../domain/records';

export function Surroundings(_props: { place: Place; color: string; height: number }): null {
  return null;
}
