import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { applyAlpha } from '../../config/colorMath';
import { colors } from '../../config/theme';
import { getTargetId, type DiaryDraft } from '../../domain/diary';
import { formatDate } from '../../format/dates';

/** Leads back to text that was unsaved when the app was closed. */
export function DraftCards({ drafts }: { drafts: DiaryDraft[] }) {
  const navigation = useNavigation();
  return drafts.map(({ target, date, text }) => (
    <Card
      key={getTargetId(target)}
      style={styles.card}
      onPress={() => navigation.navigate('DiaryEdit', target)}
    >
      <Row gap={6}>
        <Icon name="pencil-outline" size={15} color={colors.warning} />
        <Text variant="metadata" color={colors.warning} style={styles.title}>
          Unsaved draft · {formatDate(date, { hasYear: false })}
        </Text>
        <Text variant="label" color={colors.primary}>
          Continue
        </Text>
      </Row>
      {text !== '' && <Text numberOfLines={2}>{text}</Text>}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: {
    borderColor: applyAlpha(colors.warning, 0.3),
    backgroundColor: applyAlpha(colors.warning, 0.08),
  },
  title: { flex: 1 },
});
