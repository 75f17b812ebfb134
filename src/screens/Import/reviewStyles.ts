import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';

export const reviewStyles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  locked: { pointerEvents: 'none' },
});
