import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '../config/theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to secondary for `metadata` and `caption`, and to white otherwise. */
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const isSecondary = variant === 'metadata' || variant === 'caption';
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? 1.4 : 2}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}
