import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import { colors } from '../../config/theme';
import type { Facet, FacetOption } from '../../domain/filter/tourFilter';
import type { TourType } from '../../domain/records';
import { formatCount } from '../../format/numbers';
import { toggleFacetValue, useFilterStore } from '../../stores/filterStore';
import { formatFacetValue } from './facetLabels';

function FacetTile({ facet, value }: { facet: Facet; value: string }) {
  switch (facet) {
    case 'year':
      return <IconTile icon="calendar-blank-outline" />;
    case 'type':
      return <IconTile icon={TOUR_TYPE_INFO[value as TourType].icon} />;
    case 'color':
      return <IconTile icon="palette-outline" color={value} variant="solid" />;
    case 'tag':
      return <IconTile icon="tag-outline" />;
  }
}

export function FacetOptionRow({ facet, value, tourCount }: FacetOption & { facet: Facet }) {
  const isSelected = useFilterStore((filter) => filter.selection[facet].includes(value));
  const title = formatFacetValue(facet, value);
  const countText = formatCount(tourCount, 'tour');
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${title}, ${countText}`}
      title={title}
      value={countText}
      leading={<FacetTile facet={facet} value={value} />}
      trailing={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
      }
      hasHaptic
      onPress={() => toggleFacetValue(facet, value)}
    />
  );
}
