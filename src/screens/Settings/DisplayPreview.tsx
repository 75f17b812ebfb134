import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';

import { MARKER_BOX_SIZE, PlaceMarker } from '../../components/map/PlaceMarker';
import { Text } from '../../components/Text';
import { applyAlpha } from '../../config/colorMath';
import { DEFAULT_TOUR_COLOR } from '../../config/palette';
import { MAP_STYLE_LABELS, type DeviceSettings } from '../../config/settings';
import { colors, radii, spacing } from '../../config/theme';
import { formatDistance } from '../../format/numbers';

const WIDTH = 320;
const HEIGHT = 112;
const SAMPLE_DISTANCE_M = 42_000;
const LABEL_BOX = { left: -MARKER_BOX_SIZE / 2, width: MARKER_BOX_SIZE };
const LAKE_PATH = 'M150 0c4 14 20 24 42 22s30 6 52 0 22-14 24-22z';
const RELIEF_PATH =
  'M0 0h96C84 22 52 14 34 28S10 30 0 38zM168 112c14-26 44-34 70-26s50 10 82-4v30z';
const ROADS_PATH =
  'M0 98C60 104 96 78 122 44S136 10 132 0M122 44c40-6 70 22 84 68M320 18c-40 20-60 60-66 94';

const START = { x: 36, y: 58, symbol: 'flag', label: 'Start' };
const END = { x: 284, y: 50, symbol: 'bed', label: 'Hotel' };
const WAYPOINTS = [
  { x: 90, y: 34 },
  { x: 122, y: 62 },
  { x: 156, y: 78 },
  { x: 214, y: 44 },
];
const ROUTE_POINTS = [START, ...WAYPOINTS, END].map(({ x, y }) => `${x},${y}`).join(' ');

/** A drawing rather than a map, so that it also works offline and without a Maps key. */
export function DisplayPreview({ settings }: { settings: DeviceSettings }) {
  const { mapStyle, lineWidth, showHidden, showLabels, unit } = settings;
  const isImagery = mapStyle !== 'standard';
  const renderRoute = (stroke: string, strokeWidth: number) => (
    <Polyline
      points={ROUTE_POINTS}
      fill="none"
      strokeLinejoin="round"
      {...{ stroke, strokeWidth }}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of a route on the ${MAP_STYLE_LABELS[mapStyle].toLowerCase()} map`}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          width={WIDTH}
          height={HEIGHT}
          fill={isImagery ? colors.satelliteLand : colors.mapLand}
        />
        {isImagery && <Path d={RELIEF_PATH} fill={applyAlpha(colors.black, 0.25)} />}
        <Path d={LAKE_PATH} fill={isImagery ? colors.satelliteWater : colors.mapWater} />
        {mapStyle !== 'satellite' && (
          <Path
            d={ROADS_PATH}
            fill="none"
            stroke={isImagery ? applyAlpha(colors.white, 0.5) : colors.mapRoad}
            strokeWidth={1.5}
          />
        )}
        {renderRoute(colors.background, lineWidth + 3)}
        {renderRoute(DEFAULT_TOUR_COLOR, lineWidth)}
        {showHidden &&
          WAYPOINTS.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.white} stroke={colors.background} />
          ))}
      </Svg>
      {[START, END].map(({ x, y, symbol, label }) => (
        <View
          key={label}
          style={[styles.marker, { left: `${(x / WIDTH) * 100}%`, top: `${(y / HEIGHT) * 100}%` }]}
        >
          <PlaceMarker
            appearance={{ color: DEFAULT_TOUR_COLOR, symbol }}
            label={showLabels ? { text: label, ...LABEL_BOX } : undefined}
          />
        </View>
      ))}
      <Text variant="caption" color={colors.text} allowFontScaling={false} style={styles.distance}>
        {formatDistance(SAMPLE_DISTANCE_M, unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, overflow: 'hidden', borderRadius: radii.tile },
  marker: { position: 'absolute', width: MARKER_BOX_SIZE, margin: -MARKER_BOX_SIZE / 2 },
  distance: { position: 'absolute', top: spacing.sm, left: spacing.md },
});
