import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { colors, spacing } from '../config/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** For use inside a sheet or a section. */
  isCompact?: boolean;
  /** The buttons of the next step. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps) {
  const { title, message, icon, iconColor, illustration, isCompact, children } = props;
  return (
    <View style={[styles.container, !isCompact && styles.fullSize]}>
      <View style={styles.picture}>
        {illustration ??
          (icon && <IconTile icon={icon} color={iconColor} size={isCompact ? 48 : 72} />)}
      </View>
      <Text role="heading" variant={isCompact ? 'section' : 'title'} align="center">
        {title}
      </Text>
      <Text color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'isCompact'> {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry, ...props }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor={colors.danger}
      message={message ?? 'Nothing has been lost. Please try again.'}
      {...props}
    >
      <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.gutter },
  fullSize: { flexGrow: 1, justifyContent: 'center' },
  picture: { marginBottom: spacing.sm },
  message: { maxWidth: 310 },
  actions: { width: '100%', maxWidth: 240, gap: spacing.md, marginTop: spacing.lg },
});
