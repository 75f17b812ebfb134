import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../config/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tabs` switches between views, in a quieter colour; `choice` sets a value. */
  variant?: 'choice' | 'tabs';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, variant, style } = props;
  const isTabs = variant === 'tabs';
  const selectedFill = isTabs ? colors.raised : colors.primary;
  const selectedColor = isTabs ? colors.text : colors.onAccent;
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            {...(isTabs ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedFill }]}>
              <Text
                variant="label"
                color={isSelected ? selectedColor : colors.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  target: { flex: 1, minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    minHeight: sizes.touchTarget - spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field - spacing.xs,
  },
});
