import { StyleSheet } from 'react-native';

import { colors } from '../config/theme';
import { playHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease line width", "Increase line width". */
  label: string;
  value: number;
  /** The values that the buttons step through, in ascending order. */
  steps: readonly number[];
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({ label, value, steps, onChange, formatValue }: StepperProps) {
  const renderButton = (verb: string, sign: 'minus' | 'plus', nextValue: number | undefined) => (
    <IconButton
      icon={`${sign}-circle-outline`}
      label={`${verb} ${label.toLowerCase()}`}
      variant="plain"
      size={28}
      color={colors.textSecondary}
      isDisabled={nextValue === undefined}
      onPress={() => {
        playHaptic('light');
        onChange(nextValue ?? value);
      }}
    />
  );
  const previousStep = steps.filter((step) => step < value).at(-1);
  const nextStep = steps.find((step) => step > value);

  return (
    <Row role="group" aria-label={label} gap={0} style={styles.stepper}>
      {renderButton('Decrease', 'minus', previousStep)}
      <Text
        aria-live="polite"
        variant="row"
        align="center"
        style={[styles.value, formatValue && styles.valueWithUnit]}
      >
        {formatValue?.(value) ?? value}
      </Text>
      {renderButton('Increase', 'plus', nextStep)}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { marginRight: -8 },
  value: { minWidth: 16, fontVariant: ['tabular-nums'] },
  // Aligns the buttons of stacked rows.
  valueWithUnit: { minWidth: 54 },
});
