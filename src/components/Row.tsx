import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../config/theme';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = spacing.md, isWrapping, style, ...props }: RowProps) {
  return (
    <View style={[styles.row, isWrapping && styles.wrap, { columnGap: gap }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
