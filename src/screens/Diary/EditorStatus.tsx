import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import { LIMITS } from '../../domain/schemas';
import { countCodePoints } from '../../domain/text';
import { formatNumber } from '../../format/numbers';
import type { DraftStatus } from './useDiaryForm';

const WARNING_LENGTH = 0.95 * LIMITS.diaryText;

const DRAFT_CAPTIONS: Record<DraftStatus, { text: string; color: string }> = {
  none: { text: 'characters', color: colors.textSecondary },
  stored: { text: 'Draft kept', color: colors.textSecondary },
  restored: { text: 'Your draft is back', color: colors.primary },
  failed: { text: 'Couldn’t keep a draft', color: colors.warning },
};

function getCounterColor(length: number): string {
  if (length > LIMITS.diaryText) return colors.danger;
  return length >= WARNING_LENGTH ? colors.warning : colors.text;
}

/** The character count, and whether the text is safe in a draft. */
export function EditorStatus({ text, draftStatus }: { text: string; draftStatus: DraftStatus }) {
  const length = countCodePoints(text);
  const caption = DRAFT_CAPTIONS[draftStatus];
  return (
    <View style={styles.container}>
      <Text variant="label" color={getCounterColor(length)} style={styles.counter}>
        {formatNumber(length)} / {formatNumber(LIMITS.diaryText)}
      </Text>
      <Text variant="caption" color={caption.color}>
        {caption.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
