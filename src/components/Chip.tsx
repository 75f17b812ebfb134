import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { colors, radii, sizes, spacing } from '../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'aria-label' | 'aria-expanded'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the trailing icon a separate button. */
  trailingAction?: { label: string; onPress: () => void };
  isSelected?: boolean;
  /** `radio` and `checkbox` report `isSelected` as the checked state. */
  role?: 'button' | 'radio' | 'checkbox';
}

/** A 36 pt pill inside a 44 pt target, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  trailingAction,
  isSelected = false,
  role = 'button',
  ...props
}: ChipProps) {
  const color = isSelected ? colors.onAccent : colors.text;
  return (
    <View style={styles.container}>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={role === 'button' ? undefined : isSelected}
        hasHaptic
        onPress={() => onPress()}
        style={styles.target}
        {...props}
      >
        <View style={[styles.pill, isSelected && styles.selected]}>
          {icon && <Icon name={icon} size={17} color={color} />}
          <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
        </View>
      </Touchable>
      {trailingAction && (
        <Touchable
          aria-label={trailingAction.label}
          hasHaptic
          onPress={() => trailingAction.onPress()}
          style={styles.trailingTarget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  trailingTarget: { position: 'absolute', top: 0, bottom: 0, right: -4, width: sizes.touchTarget },
});
