import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { colors, radii, spacing } from '../config/theme';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface ProgressProps {
  label: string;
  /** From 0 to 1. Omitted while the total is unknown. */
  fraction?: number;
  onCancel?: () => void;
}

export function Progress({ label, fraction, onCancel }: ProgressProps) {
  return (
    <View style={styles.container}>
      <Row>
        <Text aria-live="polite" variant="row" style={styles.label}>
          {label}
        </Text>
        {fraction !== undefined && <Text variant="metadata">{Math.round(fraction * 100)}%</Text>}
      </Row>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
          style={styles.bar}
        />
      </View>
      {onCancel && <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  label: { flex: 1 },
  track: { height: 6 },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
});
