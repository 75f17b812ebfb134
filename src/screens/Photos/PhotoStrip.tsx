import type { Place, Tour } from '../../domain/records';

export function PhotoStrip(_props: { place: Place; tour: Tour }): null {
  return null;
}
