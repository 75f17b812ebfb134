import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { IconName } from '../../config/icons';
import { colors } from '../../config/theme';
import { listFailedRecords, type FailedRecord } from '../../db/outboxFailures';
import { OUTBOX_TOPIC } from '../../db/topics';
import type { Collection, LogRecord } from '../../domain/records';
import { findFieldErrors, RECORD_SCHEMAS } from '../../domain/schemas';
import { formatDate } from '../../format/dates';
import { formatNumber } from '../../format/numbers';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useOutboxCounts } from './useSyncSummary';

const MAX_ROW_COUNT = 50;

const ICONS: Record<Collection, IconName> = {
  tours: 'map-outline',
  places: 'map-marker-outline',
  waypoints: 'vector-polyline',
  diary: 'book-open-page-variant-outline',
};

function getTitle(record: LogRecord): string {
  if ('name' in record) return record.name;
  return 'text' in record ? `Diary, ${formatDate(record.date)}` : 'A point of a route';
}

/** The server's reason is technical, so the app's own words are used where it has the same rule. */
function explainFailure({ collection, record, reason }: FailedRecord): string {
  return findFieldErrors(RECORD_SCHEMAS[collection], record)[0]?.message ?? reason;
}

export function FailedRecords() {
  const navigation = useNavigation();
  const { failedCount } = useOutboxCounts();
  const { data: failures = [] } = useDatabaseQuery([OUTBOX_TOPIC, 'failures'], (database) =>
    listFailedRecords(database, MAX_ROW_COUNT),
  );
  if (failures.length === 0) return null;

  function openRecord(record: LogRecord) {
    const { id } = record;
    if ('text' in record) navigation.navigate('DiaryEdit', { entryId: id });
    else if ('seq' in record) navigation.navigate('TourDetail', { tourId: record.tourId });
    else if ('type' in record) navigation.navigate('TourEdit', { tourId: id });
    else navigation.navigate('PlaceEdit', { tourId: record.tourId, placeId: id });
  }

  return (
    <>
      <SectionHeading title="Couldn’t sync" />
      <Card variant="list">
        {failures.map(({ collection, record, reason }) => (
          <ListRow
            key={`${collection}:${record.id}`}
            icon={ICONS[collection]}
            iconColor={colors.danger}
            title={getTitle(record)}
            subtitle={explainFailure({ collection, record, reason })}
            onPress={record.deleted ? undefined : () => openRecord(record)}
          />
        ))}
      </Card>
      <Text variant="metadata" align="center">
        {failedCount > MAX_ROW_COUNT && `And ${formatNumber(failedCount - MAX_ROW_COUNT)} more. `}
        Edit one to send it again.
      </Text>
    </>
  );
}
