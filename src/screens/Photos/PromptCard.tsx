import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { IconName } from '../../config/icons';
import { spacing } from '../../config/theme';

interface PromptCardProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  message: string;
  /** The compact buttons of the next step. */
  children?: ReactNode;
}

/** Stands in for the thumbnails, at about their height. */
export function PromptCard({ icon, iconColor, title, message, children }: PromptCardProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text variant="metadata">{message}</Text>
        {children ? (
          <Row isWrapping gap={spacing.sm} style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { marginTop: spacing.sm, rowGap: spacing.sm },
});
