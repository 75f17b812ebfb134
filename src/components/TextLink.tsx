import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../config/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LinkAction {
  label: string;
  onPress: () => void;
}

/** A text action beside a heading. Its 44 pt target overlaps the surrounding space. */
export function TextLink({ label, onPress }: LinkAction) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color={colors.primary}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    margin: -spacing.md,
  },
});
