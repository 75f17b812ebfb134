import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';

export function NoPlaces({ hasPath }: { hasPath: boolean }) {
  return (
    <ScrollView>
      <EmptyState
        isCompact
        icon={hasPath ? 'map-marker-path' : 'map-marker-plus'}
        title={hasPath ? 'A path without places' : 'No places yet'}
        message={
          hasPath
            ? 'Touch and hold the line to mark where you stopped.'
            : 'Add your first stop, or touch and hold the map where you were.'
        }
      />
    </ScrollView>
  );
}
