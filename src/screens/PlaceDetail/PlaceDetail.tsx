import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import type { Place, Tour } from '../../domain/records';
import { PlaceDiarySection } from '../Diary/PlaceDiarySection';
import { PhotoStrip } from '../Photos/PhotoStrip';
import { PlaceHeading } from './PlaceHeading';
import { PlaceTopBar } from './PlaceTopBar';
import { PositionActions } from './PositionActions';
import { Surroundings } from './Surroundings';
import { VisitCard } from './VisitCard';

const PICTURE_HEIGHT = 300;
/** The heading starts on the part of the picture that fades into the background. */
const HEADING_OVERLAP = 48;

export function PlaceDetail({ place, tour }: { place: Place; tour: Tour }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const openEditor = () => navigation.navigate('PlaceEdit', { tourId: tour.id, placeId: place.id });

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <View style={styles.picture}>
          <Surroundings place={place} color={place.color ?? tour.color} height={PICTURE_HEIGHT} />
        </View>
        <View style={styles.content}>
          <PlaceHeading place={place} tour={tour} />
          <VisitCard place={place} onAddTimes={openEditor} />
          <PhotoStrip place={place} tour={tour} />
          {place.notes !== '' && (
            <Card>
              <Text variant="caption">Notes</Text>
              <Text selectable>{place.notes}</Text>
            </Card>
          )}
          <PlaceDiarySection place={place} />
          <PositionActions place={place} />
        </View>
      </Animated.ScrollView>
      <PlaceTopBar
        name={place.name}
        headingTop={PICTURE_HEIGHT - HEADING_OVERLAP}
        scrollOffset={scrollOffset}
        onEdit={openEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  picture: { height: PICTURE_HEIGHT, marginBottom: -HEADING_OVERLAP },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
});
