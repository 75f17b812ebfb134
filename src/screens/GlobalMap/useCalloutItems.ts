import { useNavigation } from '@react-navigation/native';

import type { CalloutItem } from '../../components/map/MapCallout';
import type { LogbookPlace } from '../../db/mapLayers';
import type { TourSummary } from '../../domain/route/summary';
import { getTimeZone } from '../../domain/timeZone';
import { getTourYear } from '../../domain/tourDates';
import { formatDateRange, formatInstantDate } from '../../format/dates';
import { formatDistance } from '../../format/numbers';
import { useSettingsStore } from '../../stores/settingsStore';

function formatTourDates({ startDate, endDate }: TourSummary): string | null {
  return startDate || endDate ? formatDateRange(startDate, endDate) : null;
}

/** `lastDetail` gets no-break spaces, so that a long subtitle wraps between the two. */
function joinDetails(firstDetail: string | null, lastDetail: string | undefined): string {
  return [firstDetail, lastDetail?.replaceAll(' ', '\u00A0')].filter(Boolean).join(' · ');
}

export function useCalloutItems() {
  const navigation = useNavigation();
  const unit = useSettingsStore((settings) => settings.unit);

  function createPlaceItem(place: LogbookPlace, tour: TourSummary): CalloutItem {
    const dates = place.arrivedAt
      ? formatInstantDate(place.arrivedAt, getTimeZone(place))
      : getTourYear(tour)?.toString();
    return {
      id: place.id,
      title: place.name,
      subtitle: joinDetails(tour.name, dates),
      color: place.color ?? tour.color,
      symbol: place.symbol,
      onPress: () => navigation.navigate('PlaceDetail', { placeId: place.id }),
    };
  }

  function createTourItem(tour: TourSummary): CalloutItem {
    return {
      id: tour.id,
      title: tour.name,
      subtitle: joinDetails(formatTourDates(tour), formatDistance(tour.distanceM, unit)),
      color: tour.color,
      symbol: tour.symbol,
      onPress: () => navigation.navigate('TourDetail', { tourId: tour.id }),
    };
  }

  return { createPlaceItem, createTourItem };
}
