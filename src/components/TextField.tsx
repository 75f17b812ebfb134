import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { IconName } from '../config/icons';
import { colors, MAX_FONT_SCALE, sizes, typography } from '../config/theme';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  action,
  style,
  icon,
  trailing,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // Inside a sheet or dialog, Paper's Portal delivers `value` one commit late, and the native input
  // would revert each keystroke and move the caret. The typed text bridges that commit.
  const [typedText, setTypedText] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It joins the Portal's own update.
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  return (
    <Field {...{ label, isLabelHidden, error, hint, action, style }}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          value={inputProps.value === undefined ? undefined : (typedText ?? inputProps.value)}
          onChangeText={(text) => {
            setTypedText(text);
            inputProps.onChangeText?.(text);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    color: colors.text,
    // FieldBox shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
