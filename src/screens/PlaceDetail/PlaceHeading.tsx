import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getLegibleColor } from '../../config/colorMath';
import { PLACE_KIND_INFO } from '../../config/symbols';
import { colors, sizes, spacing, typography } from '../../config/theme';
import type { Place, Tour } from '../../domain/records';
import { formatPosition } from '../../format/places';
import type { ScreenProps } from '../../navigation/routes';

/** None below: when the coordinates wrap, they lie there and win the hit test. */
const LINK_HIT_SLOP = {
  top: sizes.touchTarget - typography.metadata.lineHeight,
  left: spacing.md,
  right: spacing.md,
};
const LONG_NAME_LENGTH = 40;

export function PlaceHeading({ place, tour }: { place: Place; tour: Tour }) {
  const navigation = useNavigation<ScreenProps<'PlaceDetail'>['navigation']>();

  function openTour(): void {
    const isAboveTour = navigation.getState().routes.at(-2)?.name === 'TourDetail';
    if (isAboveTour) navigation.goBack();
    else navigation.push('TourDetail', { tourId: tour.id });
  }

  return (
    <View style={styles.heading}>
      <Text role="heading" variant={place.name.length > LONG_NAME_LENGTH ? 'figure' : 'headline'}>
        {place.name}
      </Text>
      <Row isWrapping>
        <Row gap={spacing.xs} style={styles.shrinking}>
          <Text variant="metadata" style={styles.kind}>
            {PLACE_KIND_INFO[place.kind].label} ·
          </Text>
          <Touchable
            role="link"
            hitSlop={LINK_HIT_SLOP}
            style={styles.shrinking}
            onPress={openTour}
          >
            <Text variant="metadata" color={getLegibleColor(tour.color)} numberOfLines={1}>
              {tour.name}
            </Text>
          </Touchable>
        </Row>
        <Row gap={spacing.xs}>
          <Icon name="crosshairs" size={13} color={colors.textSecondary} />
          <Text variant="metadata">{formatPosition(place)}</Text>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  kind: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
