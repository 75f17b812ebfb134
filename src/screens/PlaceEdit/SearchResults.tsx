import { keepPreviousData } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SymbolTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import { searchEarlierPlaces } from '../../db/earlierPlaces';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { roundPosition, type LatLon } from '../../domain/geo/coordinates';
import { parseCoordinatePair } from '../../domain/geo/coordinateText';
import type { PlaceFields } from '../../domain/records';
import { isLatitude, isLongitude } from '../../domain/schemas';
import { formatPosition } from '../../format/places';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useAddressSearch, type AddressSearch } from './useAddressSearch';

const OTHER_WAYS = 'Tap the map, use your location or type the coordinates.';

export interface SearchChoice extends Partial<Pick<PlaceFields, 'name' | 'kind' | 'symbol'>> {
  position: LatLon;
}

interface SearchResultsProps {
  /** Trimmed, and not empty. */
  query: string;
  near: LatLon | null;
  onChoose: (choice: SearchChoice) => void;
}

export function SearchResults(props: SearchResultsProps) {
  const position = parseCoordinatePair(props.query);
  // A pair that is out of range can be a postcode, such as "114 55".
  if (position && isLatitude(position.lat) && isLongitude(position.lon)) {
    return (
      <Card variant="list">
        <ListRow
          icon="crosshairs"
          title={formatPosition(position)}
          subtitle="Use these coordinates"
          trailing={null}
          onPress={() => props.onChoose({ position })}
        />
      </Card>
    );
  }
  return (
    <>
      <EarlierPlaces {...props} />
      <Addresses {...props} />
    </>
  );
}

function EarlierPlaces({ query, onChoose }: SearchResultsProps) {
  const { data: matches = [] } = useDatabaseQuery(
    [LOGBOOK_TOPIC, 'earlierPlaces', query],
    (database) => searchEarlierPlaces(database, query),
    { placeholderData: keepPreviousData },
  );
  if (matches.length === 0) return null;
  return (
    <Card variant="list">
      {matches.map(({ place, tourName }) => {
        const { id, name, kind, symbol, lat, lon } = place;
        // Where one tour began or ended says nothing about this one.
        const appearance = kind === 'start' || kind === 'end' ? {} : { kind, symbol };
        return (
          <ListRow
            key={id}
            leading={
              <SymbolTile symbol={symbol} size={40} variant="tinted" color={colors.highlight} />
            }
            title={name}
            subtitle={`Your place in ${tourName}`}
            trailing={null}
            hasHaptic
            onPress={() => onChoose({ name, position: { lat, lon }, ...appearance })}
          />
        );
      })}
    </Card>
  );
}

function Addresses({ query, near, onChoose }: SearchResultsProps) {
  const search = useAddressSearch(query, near);
  const isAvailable = search.status === 'searching' || search.status === 'done';
  if (!isAvailable || search.results.length === 0) return <AddressStatus {...search} />;
  return (
    <View style={styles.addresses}>
      <Card variant="list">
        {search.results.map((result, index) => (
          <ListRow
            key={index}
            icon="map-marker-outline"
            title={result.name}
            subtitle={result.address}
            trailing={null}
            hasHaptic
            onPress={() => onChoose({ name: result.name, position: roundPosition(result) })}
          />
        ))}
      </Card>
      <Text variant="caption" align="right">
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

function AddressStatus({ status, retry }: AddressSearch) {
  switch (status) {
    case 'searching':
      return <Skeleton height={70} />;
    case 'done':
      return (
        <Notice
          icon="map-search-outline"
          title="No address found"
          message="Check the spelling, add the town, or tap the map."
        />
      );
    case 'offline':
      return (
        <Notice icon="cloud-off-outline" title="Addresses need a connection" message={OTHER_WAYS} />
      );
    case 'unconfigured':
      return <Notice title="This app has no address search" message={OTHER_WAYS} />;
    case 'failed':
      return (
        <Notice tone="warning" title="Address search is unavailable" message={OTHER_WAYS}>
          <Button label="Try again" variant="secondary" isCompact onPress={retry} />
        </Notice>
      );
  }
}

const styles = StyleSheet.create({ addresses: { gap: spacing.xs } });
