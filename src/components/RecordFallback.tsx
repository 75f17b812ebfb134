import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { Button } from './Button';
import { EmptyState, ErrorState } from './EmptyState';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { Skeleton } from './Skeleton';

interface RecordFallbackProps {
  /** Names the record in messages, such as "tour". */
  recordName: string;
  /** The queries that the screen needs. One whose data is null stands for a deleted record. */
  queries: UseQueryResult[];
}

/** Whether `queries` have neither failed nor settled on a deleted record. */
export function isRecordLoading(queries: UseQueryResult[]): boolean {
  if (queries.some((query) => query.isError)) return false;
  return queries.some((query) => query.isFetching) || queries.every((query) => query.data !== null);
}

function FallbackContent({ recordName, queries }: RecordFallbackProps) {
  const navigation = useNavigation();
  if (queries.some((query) => query.isError)) {
    const refetchQueries = () => queries.forEach((query) => void query.refetch());
    return <ErrorState title={`Couldn’t open this ${recordName}`} onRetry={refetchQueries} />;
  }
  if (isRecordLoading(queries)) {
    return (
      <>
        <Skeleton height={220} />
        <Skeleton count={3} height={64} />
      </>
    );
  }
  return (
    <EmptyState
      icon="delete-clock-outline"
      title={`This ${recordName} was deleted`}
      message="You can bring it back for 90 days."
    >
      <Button label="Recently deleted" onPress={() => navigation.navigate('RecentlyDeleted')} />
      <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}

/** Replaces the screen of a record that is loading, failed to load or has been deleted. */
export function RecordFallback({
  recordName,
  queries,
  ...header
}: RecordFallbackProps & ScreenHeaderProps) {
  return (
    <Screen {...header}>
      <FallbackContent recordName={recordName} queries={queries} />
    </Screen>
  );
}
