import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { playHaptic } from '../../components/haptics';
import { sizes, spacing } from '../../config/theme';
import type { Place, Tour } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import { LegRow } from './LegRow';
import { DRAG_HANDLE_WIDTH, getRowHeights } from './placeListMetrics';
import { PlaceRow } from './PlaceRow';
import { usePlaceOrder, type PlaceItem } from './usePlaceOrder';
import { usePlaceScrolling, type PlaceSelection } from './usePlaceScrolling';

/** Limits the list's pan gesture to the column of handles, so that the rest scrolls natively. */
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH + spacing.md };
const DRAG_ACTIVATION_DISTANCE = 5;
/** In list heights. A dragged row disappears once its original position leaves the window. */
const WINDOW_SIZE = { idle: 7, dragging: 31 };

type DragState = Parameters<NonNullable<DraggableFlatListProps<PlaceItem>['onAnimValInit']>>[0];

interface PlaceListProps {
  tour: Tour;
  legs: Leg[];
  selection: PlaceSelection | null;
  onPlacePress: (place: Place, isSelected: boolean) => void;
}

export function PlaceList({ tour, legs, selection, onPlacePress }: PlaceListProps) {
  const navigation = useNavigation();
  const dragState = useRef<DragState>(null);
  const [isDragging, setIsDragging] = useState(false);
  const { items, leadingDistanceM, movePlace } = usePlaceOrder(legs);

  const { placeHeight, legHeight } = getRowHeights(useWindowDimensions().fontScale);
  const itemHeight = placeHeight + legHeight;
  const headerHeight = leadingDistanceM === null ? 0 : Math.max(legHeight, sizes.touchTarget);
  const getItemOffset = (index: number): number => headerHeight + index * itemHeight;
  const { listRef, onContentSizeChange } = usePlaceScrolling(items, selection, getItemOffset);

  function renderLeg(distanceM: number | null, insertIndex: number, positionLabel: string) {
    return distanceM === null ? null : (
      <LegRow
        distanceM={distanceM}
        color={tour.color}
        height={insertIndex === 0 ? headerHeight : legHeight}
        positionLabel={positionLabel}
        onAddPlace={() => navigation.navigate('PlaceEdit', { tourId: tour.id, insertIndex })}
      />
    );
  }

  function handleDragBegin(): void {
    // The list keeps the distance of an earlier swipe, and would not end a drag that never moves.
    dragState.current?.touchTranslate.set(0);
    setIsDragging(true);
    playHaptic('light');
  }

  function handleDragEnd({ from, to }: DragEndParams<PlaceItem>): void {
    setIsDragging(false);
    if (from !== to) void movePlace(from, to);
    // The list releases the row only when the data changes, and would go on scrolling at an edge.
    else dragState.current?.activeIndexAnim.set(-1);
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<PlaceItem>) {
    const { place, index, legDistanceM } = item;
    return (
      <View style={{ height: itemHeight }}>
        <PlaceRow
          place={place}
          index={index}
          placeCount={items.length}
          tourColor={tour.color}
          height={placeHeight}
          isSelected={place.id === selection?.placeId}
          isDragging={isActive}
          onPress={onPlacePress}
          onDragStart={drag}
          onMove={movePlace}
        />
        {!isActive && renderLeg(legDistanceM, index + 1, `after ${place.name}`)}
      </View>
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      testID="place-list"
      data={items}
      keyExtractor={({ place }) => place.id}
      renderItem={renderItem}
      getItemLayout={(_, index) => ({ index, length: itemHeight, offset: getItemOffset(index) })}
      ListHeaderComponent={renderLeg(leadingDistanceM, 0, 'before the first place')}
      windowSize={isDragging ? WINDOW_SIZE.dragging : WINDOW_SIZE.idle}
      containerStyle={styles.container}
      dragHitSlop={DRAG_AREA}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onContentSizeChange={onContentSizeChange}
      onAnimValInit={(values) => (dragState.current = values)}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => playHaptic('light')}
      onDragEnd={handleDragEnd}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
