import { ScrollView, useWindowDimensions } from 'react-native';

import { EmptyState } from '../../components/EmptyState';

/** In a lower window, or with larger text, the half-open sheet has room for the text alone. */
const MIN_HEIGHT_FOR_ICON = 760;

export function NoPlaces({ hasPath }: { hasPath: boolean }) {
  const { height, fontScale } = useWindowDimensions();
  const hasIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  const icon = hasPath ? 'map-marker-path' : 'map-marker-plus';
  return (
    <ScrollView>
      <EmptyState
        isCompact
        icon={hasIcon ? icon : undefined}
        title={hasPath ? 'A path without places' : 'No places yet'}
        message={
          hasPath
            ? 'Touch and hold the line to add a stop.'
            : 'Add your first stop, or touch and hold the map where you were.'
        }
      />
    </ScrollView>
  );
}
