import { memo } from 'react';

import { TOUR_TYPE_INFO } from '../../config/symbols';
import type { TourType } from '../../domain/records';
import type { TourGroup } from '../../domain/stats/totals';
import { useSettingsStore } from '../../stores/settingsStore';
import { ListSection } from './ListSection';
import { TotalsRow } from './TotalsRow';
import type { TourSelection } from './ToursSheet';
import { YearChart } from './YearChart';

interface TourBreakdownProps {
  years: TourGroup<number | null>[];
  types: TourGroup<TourType>[];
  onSelect: (selection: TourSelection) => void;
}

/** Memoized, because the screen renders again as each count of places arrives. */
export const TourBreakdown = memo(function TourBreakdown({
  years,
  types,
  onSelect,
}: TourBreakdownProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const listTours = (title: string, group: TourGroup<unknown>) =>
    onSelect({ title, tourIds: group.tours.map((tour) => tour.id) });

  return (
    <>
      <YearChart years={years} onYearPress={(group) => listTours(String(group.key), group)} />
      <ListSection title="By type" detail={unit}>
        {types.map((group) => {
          const { label, icon } = TOUR_TYPE_INFO[group.key];
          return (
            <TotalsRow
              key={group.key}
              title={label}
              icon={icon}
              totals={group.totals}
              onPress={() => listTours(label, group)}
            />
          );
        })}
      </ListSection>
      <ListSection title="By year" detail={unit} expandLabel="Show all years">
        {years.map((group) => {
          const title = String(group.key ?? 'No date');
          return (
            <TotalsRow
              key={title}
              title={title}
              icon="calendar-blank-outline"
              totals={group.totals}
              onPress={() => listTours(title, group)}
            />
          );
        })}
      </ListSection>
    </>
  );
});
