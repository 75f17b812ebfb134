import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../config/theme';

const MAX_TITLE_FONT_SCALE = 1.4;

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
      maxFontSizeMultiplier={
        typography[variant].fontSize > 20 ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}
