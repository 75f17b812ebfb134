import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import { formatNumber } from '../../format/numbers';
import { formatRecordCounts, joinPhrases } from '../../format/recordCounts';
import type { ImportPreview } from '../../services/import/importPreview';
import type { ImportChoice } from './ModeChoice';

function listCopyWarnings({ existingTourCount, counts }: ImportPreview): string[] {
  if (existingTourCount === 0) return [];
  const subject =
    counts.tours === 1 ? 'This tour' : `${formatNumber(existingTourCount)} of these tours`;
  const [verb, pronoun] = existingTourCount === 1 ? ['is', 'it'] : ['are', 'them'];
  return [`${subject} ${verb} already in your logbook. You’ll have ${pronoun} twice.`];
}

function listMergeWarnings({ mergeCounts, hasFutureEdits }: ImportPreview): string[] {
  const deletions = joinPhrases(formatRecordCounts(mergeCounts.deleted));
  return [
    deletions && `This deletes ${deletions} of yours, marked as deleted in the file.`,
    hasFutureEdits &&
      'The file has edits dated in the future. They replace yours, even later ones.',
  ].filter((warning): warning is string => Boolean(warning));
}

interface ImportWarningsProps {
  preview: ImportPreview;
  mode: ImportChoice['mode'];
}

/** Shown beside the button, where it cannot be scrolled out of view. */
export function ImportWarnings({ preview, mode }: ImportWarningsProps) {
  const warnings = mode === 'new' ? listCopyWarnings(preview) : listMergeWarnings(preview);
  return warnings.map((warning) => (
    <Row key={warning} role="status" aria-live="polite" gap={spacing.sm} style={styles.row}>
      <Icon name="alert-outline" size={20} color={colors.warning} />
      <Text variant="metadata" color={colors.warning} style={styles.text}>
        {warning}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  text: { flex: 1 },
});
