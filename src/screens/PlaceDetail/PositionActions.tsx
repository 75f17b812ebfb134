import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { stringifyCoordinatePair } from '../../domain/geo/coordinateText';
import type { Place } from '../../domain/records';
import { showSnackbar } from '../../stores/snackbarStore';
import { getMapsUrl } from './mapsUrl';

export function PositionActions({ place }: { place: Place }) {
  const coordinates = stringifyCoordinatePair(place);

  function openInMaps(): void {
    Linking.openURL(getMapsUrl(place, Platform.OS)).catch(() =>
      showSnackbar('Couldn’t find a maps app. Copy the coordinates instead.'),
    );
  }

  async function copyCoordinates(): Promise<void> {
    const isCopied = await setStringAsync(coordinates).catch(() => false);
    showSnackbar(isCopied ? 'Coordinates copied' : 'Couldn’t copy the coordinates.');
  }

  return (
    <Card variant="list">
      <ListRow icon="directions" title="Open in Maps" onPress={openInMaps} />
      <ListRow
        icon="content-copy"
        title="Copy coordinates"
        subtitle={coordinates}
        trailing={null}
        onPress={copyCoordinates}
      />
    </Card>
  );
}
