import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Progress } from '../../components/Progress';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import type { PhotoMatch } from '../../domain/photos/matching';
import { useDevice } from '../../hooks/useDevice';
import { formatPageNumber } from './photoText';

const THUMBNAIL_SIZE = 104;
const THUMBNAIL_GAP = 10;
const THUMBNAIL_STRIDE = THUMBNAIL_SIZE + THUMBNAIL_GAP;
const VISIBLE_THUMBNAIL_COUNT = 4;

function Thumbnail({ match, label }: { match: PhotoMatch; label: string }) {
  const navigation = useNavigation();
  const { photoLibrary } = useDevice();
  const { placeId, assetId } = match;
  return (
    <Touchable
      aria-label={label}
      style={styles.thumbnail}
      onPress={() => navigation.navigate('PhotoViewer', { placeId, assetId })}
    >
      {/* Remains visible for a photo that is loading, unreadable, or in the cloud while offline. */}
      <View style={styles.placeholder}>
        <Icon name="image-outline" size={28} color={colors.track} />
      </View>
      <Image
        source={{ uri: photoLibrary.getImageUri(assetId) }}
        accessibilityLabel=""
        // The default policy would write a copy of the photo to disk.
        cachePolicy="memory"
        transition={150}
        style={styles.image}
      />
    </Touchable>
  );
}

export function ThumbnailList({ matches }: { matches: PhotoMatch[] }) {
  return (
    <FlatList
      horizontal
      data={matches}
      keyExtractor={(match) => match.assetId}
      renderItem={({ item, index }) => (
        <Thumbnail match={item} label={`Photo ${formatPageNumber(index, matches.length)}`} />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: THUMBNAIL_STRIDE,
        offset: spacing.gutter + index * THUMBNAIL_STRIDE,
      })}
      initialNumToRender={VISIBLE_THUMBNAIL_COUNT}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

/** `fraction` is undefined until the search has run long enough to report progress. */
export function ThumbnailSkeleton({ fraction }: { fraction: number | undefined }) {
  return (
    <>
      <View style={styles.skeleton}>
        {Array.from({ length: VISIBLE_THUMBNAIL_COUNT }, (_, index) => (
          <Skeleton key={index} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        ))}
      </View>
      {fraction !== undefined && <Progress label="Looking for photos…" fraction={fraction} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  listContent: { paddingLeft: spacing.gutter, paddingRight: spacing.gutter - THUMBNAIL_GAP },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginRight: THUMBNAIL_GAP,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1 },
  skeleton: {
    flexDirection: 'row',
    gap: THUMBNAIL_GAP,
    marginRight: -spacing.gutter,
    overflow: 'hidden',
  },
});
