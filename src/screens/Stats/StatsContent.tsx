import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ErrorState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { TourRow } from '../../components/TourRow';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import type { TourSummary } from '../../domain/route/summary';
import type { TourGroup } from '../../domain/stats/totals';
import { useSettingsStore } from '../../stores/settingsStore';
import { CountryRow } from './CountryRow';
import { KindBars } from './KindBars';
import { ListSection } from './ListSection';
import { TotalsCard } from './TotalsCard';
import { TotalsRow } from './TotalsRow';
import { ToursSheet, type TourSelection } from './ToursSheet';
import { useStats } from './useStats';
import { YearChart } from './YearChart';

export function StatsContent({ tours }: { tours: TourSummary[] }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const unit = useSettingsStore((settings) => settings.unit);
  const { totals, years, types, longestTour, kinds, countries, hasPlaceError, reloadPlaces } =
    useStats(tours);
  const [selection, setSelection] = useState<TourSelection | null>(null);

  const openTour = (tourId: string) => navigation.navigate('TourDetail', { tourId });
  const listTours = (title: string, group: TourGroup<unknown>) =>
    setSelection({ title, tourIds: group.tours.map((tour) => tour.id) });

  return (
    <>
      <TotalsCard totals={totals} countryCount={countries?.length} />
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
      {longestTour && (
        <>
          <SectionHeading title="Longest tour" />
          <TourRow tour={longestTour} onPress={() => openTour(longestTour.id)} />
        </>
      )}
      {kinds && <KindBars kinds={kinds} />}
      {countries && (
        <ListSection title="Countries visited" expandLabel="Show all countries">
          {countries.map((country) => (
            <CountryRow
              key={country.key}
              country={country}
              onPress={() => setSelection({ title: country.name, tourIds: country.tourIds })}
            />
          ))}
        </ListSection>
      )}
      {hasPlaceError ? (
        <ErrorState isCompact title="Couldn’t count your places" onRetry={reloadPlaces} />
      ) : (
        !countries && <Skeleton height={120} />
      )}
      {/* A portal would cover the next screen, so the sheet is unmounted until focus returns. */}
      {selection && isFocused && (
        <ToursSheet
          selection={selection}
          tours={tours}
          onTourPress={openTour}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
