import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ErrorState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { TourRow } from '../../components/TourRow';
import type { TourSummary } from '../../domain/route/summary';
import { CountryRow } from './CountryRow';
import { KindBars } from './KindBars';
import { ListSection } from './ListSection';
import { TotalsCard } from './TotalsCard';
import { TourBreakdown } from './TourBreakdown';
import { ToursSheet, type TourSelection } from './ToursSheet';
import { useStats } from './useStats';

export function StatsContent({ tours }: { tours: TourSummary[] }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { totals, years, types, longestTour, kinds, countries, hasPlaceError, reloadPlaces } =
    useStats(tours);
  const [selection, setSelection] = useState<TourSelection | null>(null);

  const openTour = (tourId: string) => navigation.navigate('TourDetail', { tourId });

  return (
    <>
      <TotalsCard totals={totals} countryCount={countries?.length} />
      <TourBreakdown years={years} types={types} onSelect={setSelection} />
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
