import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MARKER_BOX_SIZE, PlaceMarker } from '../../components/map/PlaceMarker';
import { applyAlpha } from '../../config/colorMath';
import { colors } from '../../config/theme';
import { fitWidth } from '../../domain/map/fit';
import type { Place } from '../../domain/records';
import { useDevice } from '../../hooks/useDevice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SurroundingsPlaceholder } from './SurroundingsPlaceholder';
import { useSatelliteSnapshot } from './useSatelliteSnapshot';

const SPAN_M = 1_000;
/** The bottom padding keeps Google's logo above the fade and the title that lies on it. */
const PADDING = { top: 60, bottom: 80 };
const FADE_COLORS = [
  applyAlpha(colors.background, 0),
  applyAlpha(colors.background, 0.7),
  colors.background,
] as const;

interface SurroundingsProps {
  place: Place;
  color: string;
  height: number;
}

function Snapshot({ place, height, cacheKey }: SurroundingsProps & { cacheKey: string }) {
  const { map } = useDevice();
  const isOnline = useIsOnline();
  const canLoad = map.isAvailable && isOnline;
  const { mapRef, uri, isLoading, onTilesLoad, retry } = useSatelliteSnapshot(cacheKey, canLoad);

  if (uri) {
    const label = `Satellite view of ${place.name}`;
    return (
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  function getStatus(): { message: string; onRetry?: () => void } {
    if (isLoading) return { message: 'Loading the satellite view…' };
    if (!map.isAvailable) return { message: 'No satellite view in this build' };
    if (!isOnline) return { message: 'The satellite view needs a connection' };
    return { message: 'Couldn’t load the view. Try again', onRetry: retry };
  }

  return (
    <>
      {isLoading && (
        <View aria-hidden style={styles.overlay}>
          <map.MapView
            ref={mapRef}
            mapStyle="satellite"
            padding={PADDING}
            getInitialCamera={({ width }) => fitWidth(place, SPAN_M, width)}
            onTilesLoad={onTilesLoad}
          />
        </View>
      )}
      <SurroundingsPlaceholder position={place} centerY={getCenterY(height)} {...getStatus()} />
    </>
  );
}

function getCenterY(height: number): number {
  return (height + PADDING.top - PADDING.bottom) / 2;
}

/** The satellite view around a place, with its marker. It fades into the screen's background. */
export function Surroundings(props: SurroundingsProps) {
  const { place, color, height } = props;
  const cacheKey = [place.lat, place.lon, useWindowDimensions().width, height].join();
  return (
    <View style={[styles.container, { height }]}>
      <Snapshot key={cacheKey} cacheKey={cacheKey} {...props} />
      <LinearGradient
        colors={FADE_COLORS}
        style={[styles.overlay, { top: height - PADDING.bottom }]}
      />
      <View
        style={[styles.overlay, styles.marker, { top: getCenterY(height) - MARKER_BOX_SIZE / 2 }]}
      >
        <PlaceMarker appearance={{ color, symbol: place.symbol }} isSelected />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.heroEnd },
  marker: { alignItems: 'center' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
