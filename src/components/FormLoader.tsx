import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState, ErrorState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface FormLoaderProps<Data> {
  title: string;
  /** Names the record in messages: "tour", "entry". */
  recordName: string;
  /** Its data is null when the record is deleted. */
  query: UseQueryResult<Data | null>;
  renderForm: (data: Data) => ReactNode;
}

/** The loading, failed and deleted states that precede a form. */
export function FormLoader<Data>({ title, recordName, query, renderForm }: FormLoaderProps<Data>) {
  const navigation = useNavigation();
  if (query.data) return renderForm(query.data);

  return (
    <Screen title={title} backIcon="close">
      {query.isPending && <Skeleton count={4} height={76} />}
      {query.isError && (
        <ErrorState title={`Couldn’t open this ${recordName}`} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <EmptyState
          icon="delete-clock-outline"
          title={`This ${recordName} was deleted`}
          message="You can bring it back for 90 days, from Recently deleted in Settings."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
