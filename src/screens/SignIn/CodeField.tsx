import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import { CODE_LENGTH, extractCode } from './signInRules';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input lies over the digit boxes, so that autofill and paste work as usual. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <Field label="Code" error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                !!error && styles.invalid,
                index === activeIndex && styles.active,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  active: { borderColor: colors.primary, borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
