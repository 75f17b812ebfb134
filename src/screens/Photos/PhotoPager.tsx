import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import type { PhotoMatch } from '../../domain/photos/matching';
import type { Place } from '../../domain/records';
import { getTimeZone } from '../../domain/timeZone';
import { formatInstant } from '../../format/dates';
import { formatShortDistance } from '../../format/shortDistance';
import { useSettingsStore } from '../../stores/settingsStore';
import { MissingPhoto, PhotoPage } from './PhotoPage';
import { formatPageNumber } from './photoText';

interface PhotoPagerProps {
  place: Place;
  pages: PhotoMatch[];
  /** A page that is not among these shows that its photo is gone. */
  availableMatches: PhotoMatch[];
  initialIndex: number;
}

function PhotoCaption({ place, match }: { place: Place; match: PhotoMatch }) {
  const unit = useSettingsStore((settings) => settings.unit);
  const timeZone = useMemo(() => getTimeZone(place), [place]);
  return (
    <View aria-live="polite" style={styles.caption}>
      <Text variant="row" align="center">
        {formatInstant(match.takenAt, timeZone)}
      </Text>
      <Text variant="metadata" align="center" numberOfLines={1}>
        {formatShortDistance(match.distanceM, unit)} from {place.name}
      </Text>
    </View>
  );
}

export function PhotoPager({ place, pages, availableMatches, initialIndex }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<PhotoMatch>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const [zoomedAssetId, setZoomedAssetId] = useState<string | null>(null);
  const availableAssetIds = useMemo(
    () => new Set(availableMatches.map((match) => match.assetId)),
    [availableMatches],
  );
  const currentMatch = pages[pageIndex];

  function selectPage(index: number): void {
    setPageIndex(Math.max(0, Math.min(pages.length - 1, index)));
  }

  function scrollToPage(index: number): void {
    selectPage(index);
    setZoomedAssetId(null);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderPage({ assetId }: PhotoMatch, index: number) {
    if (!availableAssetIds.has(assetId)) return <MissingPhoto />;
    return (
      <PhotoPage
        assetId={assetId}
        label={`Photo ${formatPageNumber(index, pages.length)}`}
        isZoomed={assetId === zoomedAssetId}
        onZoomChange={(isZoomed) => setZoomedAssetId(isZoomed ? assetId : null)}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScreenHeader
        title={place.name}
        subtitle={formatPageNumber(pageIndex, pages.length)}
        backIcon="close"
      />
      <FlatList
        ref={listRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={zoomedAssetId === null || !availableAssetIds.has(zoomedAssetId)}
        data={pages}
        keyExtractor={(match) => match.assetId}
        renderItem={({ item, index }) => (
          <View
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width, height: pageHeight }]}
          >
            {renderPage(item, index)}
          </View>
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={(event) => selectPage(Math.round(event.nativeEvent.contentOffset.x / width))}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      <Row style={styles.footer}>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          isDisabled={pageIndex === 0}
          onPress={() => scrollToPage(pageIndex - 1)}
        />
        {currentMatch && <PhotoCaption place={place} match={currentMatch} />}
        <IconButton
          icon="chevron-right"
          label="Next photo"
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => scrollToPage(pageIndex + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  list: { flex: 1 },
  page: { overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  caption: { flex: 1 },
});
