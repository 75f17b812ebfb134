import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../config/theme';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  action?: LinkAction;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, isLabelHidden, error, hint, action, style, children } = props;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Row>
          <Text variant="label" color={colors.textSecondary} style={styles.label}>
            {label}
          </Text>
          {action && <TextLink {...action} />}
        </Row>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="metadata">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="metadata" color={colors.danger}>
      {message}
    </Text>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box of an input. */
export function FieldBox({ isFocused, hasError, children }: FieldBoxProps) {
  return (
    <Row gap={10} style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { flex: 1 },
  box: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
