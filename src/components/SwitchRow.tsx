import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from '../config/theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-width target and one accessible element. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      hasHaptic
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.white },
  thumbOn: { backgroundColor: colors.onAccent },
});
