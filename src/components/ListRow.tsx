import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { colors, spacing } from '../config/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'hasHaptic'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** The current value, in secondary text at the trailing edge. */
  value?: string;
  /** A pressable row shows a chevron unless this is set; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
  ...touchableProps
}: ListRowProps) {
  const dangerColor = isDestructive ? colors.danger : undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={dangerColor ?? iconColor} />)}
      <View style={styles.texts}>
        <Text variant="row" color={dangerColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
      </View>
      {value !== undefined && (
        <Text
          variant="metadata"
          align="right"
          style={[styles.value, onPress && styles.valueBeforeIcon]}
        >
          {value}
        </Text>
      )}
      {trailing}
      {onPress && trailing === undefined && (
        <Icon name="chevron-right" size={20} color={colors.textSecondary} />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  valueBeforeIcon: { marginRight: -spacing.xs },
});
