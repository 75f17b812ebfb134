import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` suits a form. */
  backIcon?: 'back' | 'close';
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, backIcon = 'back', onBack, headerAction } = props;
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon === 'back' ? 'chevron-left' : 'close'}
        label={backIcon === 'back' ? 'Back' : 'Close'}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="metadata" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
