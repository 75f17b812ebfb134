import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../config/icons';
import { colors, radii, sizes } from '../config/theme';
import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `glass` floats over a map; `plain` has no disc. */
  variant?: 'raised' | 'glass' | 'plain';
  color?: string;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'raised', color, size, isDisabled, style } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'raised' && styles.raised, style]}
    >
      {variant === 'glass' && <GlassSurface style={StyleSheet.absoluteFill} />}
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.raised },
});
