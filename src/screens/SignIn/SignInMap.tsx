import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { applyAlpha } from '../../config/colorMath';
import map from '../../config/signInMap.json';
import { colors } from '../../config/theme';

const FADE_COLORS = [
  applyAlpha(colors.heroStart, 0.55),
  applyAlpha(colors.heroStart, 0),
  applyAlpha(colors.background, 0),
  applyAlpha(colors.background, 0.75),
  colors.background,
] as const;
const FADE_LOCATIONS = [0, 0.3, 0.62, 0.86, 1] as const;

/** Tours across Europe, over outlines from Natural Earth (public domain). */
export const SignInMap = memo(function SignInMap() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.water]}>
      <Svg width="100%" height="100%" viewBox={map.viewBox} preserveAspectRatio="xMidYMid slice">
        <Path d={map.land} fill={colors.mapLand} stroke={colors.mapRoad} strokeWidth={0.5} />
        <Path d={map.borders} fill="none" stroke={colors.mapRoad} strokeWidth={0.6} />
        {map.routes.map(({ color, path, stops }) => (
          <G key={color} fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
            <Path d={path} strokeWidth={10} strokeOpacity={0.12} />
            <Path d={path} strokeWidth={2.75} />
            {stops.map(([x, y]) => (
              <Circle key={`${x},${y}`} cx={x} cy={y} r={3.4} fill={colors.white} strokeWidth={2} />
            ))}
          </G>
        ))}
      </Svg>
      <LinearGradient
        colors={FADE_COLORS}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  water: { backgroundColor: colors.mapWater, overflow: 'hidden' },
});
