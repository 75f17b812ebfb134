import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../config/theme';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: LinkAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, action, style }: SectionHeadingProps) {
  return (
    <Row style={[styles.row, style]}>
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="metadata" align="right" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginTop: spacing.sm, paddingHorizontal: 2 },
  text: { flexShrink: 1 },
});
