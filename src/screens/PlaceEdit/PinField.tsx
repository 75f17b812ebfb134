import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PinMap } from '../../components/map/PinMap';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import type { LatLon } from '../../domain/geo/coordinates';
import type { Tour } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';

const MAP_HEIGHT = 190;

interface PinFieldProps {
  tour: Tour;
  legs: Leg[];
  placeId?: string;
  position: LatLon | null;
  color: string;
  symbol: string;
  /** True after a save has failed validation because the position is missing or invalid. */
  isInvalid: boolean;
  onPositionChange: (position: LatLon, name: string | null) => void;
}

function getHint(hasPin: boolean, isInvalid: boolean): string {
  if (isInvalid) return 'Search or tap the map first.';
  return hasPin ? 'Tap the map to move the pin' : 'Tap the map to set the pin';
}

export function PinField({ isInvalid, ...props }: PinFieldProps) {
  const { isLocating, locatePosition } = useCurrentPosition();

  async function moveToCurrentPosition(): Promise<void> {
    Keyboard.dismiss();
    const position = await locatePosition();
    if (position) props.onPositionChange(position, null);
  }

  return (
    <View style={[styles.card, isInvalid && styles.invalid]}>
      <View style={styles.map}>
        <PinMap {...props} />
      </View>
      <Row gap={0}>
        <Text variant="metadata" color={isInvalid ? colors.danger : undefined} style={styles.hint}>
          {getHint(props.position !== null, isInvalid)}
        </Text>
        <Button
          label="My location"
          icon="crosshairs-gps"
          variant="text"
          isCompact
          isLoading={isLocating}
          onPress={() => void moveToCurrentPosition()}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  map: { height: MAP_HEIGHT },
  hint: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
});
