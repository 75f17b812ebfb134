import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../config/theme';

const MIN_WINDOW_HEIGHT = 700;
const PHONE = { y: 14, width: 76, height: 128, rx: 16, strokeWidth: 2 };
const ROUTE = 'M20 116 C 14 92, 58 100, 52 78 S 20 66, 30 52 S 52 50, 56 40';

function Phone({ x, color, isDashed }: { x: number; color: string; isDashed?: boolean }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect {...PHONE} fill={colors.card} stroke={colors.track} />
      <Path
        d={ROUTE}
        fill="none"
        stroke={color}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray={isDashed ? '1 7' : undefined}
      />
      <Circle cx={20} cy={116} r={5} fill={color} stroke={colors.white} strokeWidth={2} />
      <Circle cx={56} cy={40} r={4} fill={colors.white} />
    </G>
  );
}

/** A route passing from one phone to another. A small screen needs the room for the choices. */
export function ImportIllustration() {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <Svg aria-hidden width={240} height={156} viewBox="0 0 240 156">
      <Phone x={8} color={colors.primary} />
      <Path
        d="M102 78 H138 M128 68 L138 78 L128 88"
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Phone x={156} color={colors.highlight} isDashed />
    </Svg>
  );
}
