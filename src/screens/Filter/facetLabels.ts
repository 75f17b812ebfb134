import { getColorName } from '../../config/palette';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import { NO_YEAR, type Facet } from '../../domain/filter/tourFilter';
import type { TourType } from '../../domain/records';
import { formatCount } from '../../format/numbers';

export const FACET_LABELS: Record<Facet, { title: string; noun: string }> = {
  year: { title: 'Year', noun: 'year' },
  type: { title: 'Type', noun: 'type' },
  color: { title: 'Colour', noun: 'colour' },
  tag: { title: 'Tag', noun: 'tag' },
};

export function formatFacetValue(facet: Facet, value: string): string {
  switch (facet) {
    case 'year':
      return value === NO_YEAR ? 'No date' : value;
    case 'type':
      return TOUR_TYPE_INFO[value as TourType].label;
    case 'color':
      return getColorName(value);
    case 'tag':
      return value;
  }
}

/** "2024" for one value, "3 years" for several. */
export function formatFacetSelection(facet: Facet, values: readonly string[]): string {
  const [firstValue] = values;
  return values.length === 1 && firstValue !== undefined
    ? formatFacetValue(facet, firstValue)
    : formatCount(values.length, FACET_LABELS[facet].noun);
}
