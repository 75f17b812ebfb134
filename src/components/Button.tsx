import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { applyAlpha } from '../config/colorMath';
import type { IconName } from '../config/icons';
import { colors, radii, sizes, spacing } from '../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.onAccent },
  // Translucent, so that it also stands out on a tinted notice.
  secondary: { backgroundColor: applyAlpha(colors.textSecondary, 0.15), color: colors.text },
  danger: { backgroundColor: applyAlpha(colors.danger, 0.14), color: colors.danger },
  highlight: { backgroundColor: colors.highlight, color: colors.onAccent },
  text: { backgroundColor: colors.transparent, color: colors.primary },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { backgroundColor, color } =
    VARIANTS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={color} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 21} color={color} />}
      <Text variant={isCompact ? 'label' : 'row'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.field, gap: 6 },
  label: { flexShrink: 1 },
});
