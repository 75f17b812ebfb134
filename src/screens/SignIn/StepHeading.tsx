import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { colors, fonts, spacing } from '../../config/theme';

export function StepHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color={colors.textSecondary}>{children}</Text>
    </View>
  );
}

/** Sets an e-mail address off within a heading's text. */
export function EmailText({ email }: { email: string }) {
  return <Text style={styles.email}>{email}</Text>;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  email: { fontFamily: fonts.semiBold },
});
