import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** `list` holds ListRows; `raised` stands on a sheet. */
  variant?: 'default' | 'list' | 'raised';
}

export function Card({ onPress, variant = 'default', style, ...props }: CardProps) {
  const cardStyle = [styles.default, styles[variant], style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  default: {
    gap: spacing.xs,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  raised: { borderColor: colors.raised, backgroundColor: colors.raised },
});
