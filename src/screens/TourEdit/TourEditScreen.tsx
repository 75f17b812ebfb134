import { randomUUID } from 'expo-crypto';

import { RecordFallback } from '../../components/RecordFallback';
import { DEFAULT_TOUR_COLOR, QUICK_COLORS } from '../../config/palette';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import type { Database } from '../../db/database';
import { getLiveRecord } from '../../db/recordReader';
import { findLeastUsedColor, listUsedTags } from '../../db/tourUsage';
import type { TourFields } from '../../domain/records';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import type { ScreenProps } from '../../navigation/routes';
import { TourForm } from './TourForm';
import type { TourFormData } from './useTourForm';

async function createDefaultFields(database: Database): Promise<TourFields> {
  return {
    name: '',
    type: 'car',
    startDate: null,
    endDate: null,
    // Tours that keep the proposed colour then differ from each other on the map.
    color:
      (await findLeastUsedColor(database, [DEFAULT_TOUR_COLOR, ...QUICK_COLORS])) ??
      DEFAULT_TOUR_COLOR,
    symbol: TOUR_TYPE_INFO.car.icon,
    tags: [],
    notes: '',
  };
}

async function loadFormData(database: Database, tourId?: string): Promise<TourFormData | null> {
  const initialValues = tourId
    ? await getLiveRecord(database, 'tours', tourId)
    : await createDefaultFields(database);
  if (!initialValues) return null;
  const knownTags = await listUsedTags(database);
  return { tourId: tourId ?? randomUUID(), isNew: !tourId, initialValues, knownTags };
}

export function TourEditScreen({ route }: ScreenProps<'TourEdit'>) {
  const tourId = route.params?.tourId;
  const title = tourId ? 'Edit tour' : 'New tour';
  const query = useFormSnapshot((database) => loadFormData(database, tourId));
  if (query.data) return <TourForm title={title} data={query.data} />;
  return <RecordFallback title={title} backIcon="close" recordName="tour" queries={[query]} />;
}
