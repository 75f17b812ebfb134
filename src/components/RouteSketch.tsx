import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { colors } from '../config/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';

const SIZE = 60;
/** Leaves a row's figures enough width for one line. */
const COMPACT_SIZE = 40;

interface RouteSketchProps {
  /** SVG polyline points, centred in a 100×100 box. Empty for a tour without points. */
  sketch: string;
  color: string;
}

function parsePoint(point: string): { cx: number; cy: number } {
  const [x, y] = point.split(',');
  return { cx: Number(x), cy: Number(y) };
}

export function RouteSketch({ sketch, color }: RouteSketchProps) {
  const size = useIsNarrowWindow() ? COMPACT_SIZE : SIZE;
  if (sketch === '') return null;

  const start = parsePoint(sketch.split(' ', 1).join(''));
  const end = parsePoint(sketch.slice(sketch.lastIndexOf(' ') + 1));
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 120 120">
        <Polyline
          points={sketch}
          fill="none"
          stroke={color}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...start} r={6} fill={colors.card} stroke={color} strokeWidth={3.5} />
        <Circle {...end} r={6} fill={colors.white} />
      </Svg>
    </View>
  );
}
