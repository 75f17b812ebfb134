import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha } from '../config/colorMath';
import type { IconName } from '../config/icons';
import { colors, radii, spacing } from '../config/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONES = {
  info: { color: colors.primary, icon: 'information-outline' },
  warning: { color: colors.warning, icon: 'alert-outline' },
  danger: { color: colors.danger, icon: 'alert-circle-outline' },
  success: { color: colors.highlight, icon: 'check-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Compact buttons, shown below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps) {
  const { color, icon: toneIcon } = TONES[tone];
  const tint = { backgroundColor: applyAlpha(color, 0.08), borderColor: applyAlpha(color, 0.3) };
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, tint]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="row">{title}</Text>}
        <Text color={title === undefined ? colors.text : colors.textSecondary}>{message}</Text>
        {children ? (
          <Row isWrapping gap={spacing.sm} style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
  actions: { marginTop: spacing.sm, rowGap: spacing.sm },
});
