import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RadioCard } from '../../components/RadioCard';
import { SectionHeading } from '../../components/SectionHeading';
import { StatRow } from '../../components/StatRow';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../config/theme';
import { sumCounts } from '../../domain/exportFormat';
import { formatNumber } from '../../format/numbers';
import { formatRecordCounts, joinPhrases } from '../../format/recordCounts';
import type { ImportPreview } from '../../services/import/importPreview';
import { describeArrivals, describeMerge } from './describeMerge';

export interface ImportChoice {
  mode: 'new' | 'merge';
  restoresDeleted: boolean;
}

interface ModeChoiceProps {
  preview: ImportPreview;
  choice: ImportChoice;
  onChange: (choice: ImportChoice) => void;
}

function DuplicateNotice({ preview }: Pick<ModeChoiceProps, 'preview'>) {
  const { existingTourCount, counts } = preview;
  if (existingTourCount === 0) return null;
  const subject =
    counts.tours === 1 ? 'This tour' : `${formatNumber(existingTourCount)} of these tours`;
  const [verb, pronoun] = existingTourCount === 1 ? ['is', 'it'] : ['are', 'them'];
  return (
    <Notice
      tone="warning"
      message={`${subject} ${verb} already in your logbook. You’ll have ${pronoun} twice.`}
    />
  );
}

function MergeDetails({ preview, choice, onChange }: ModeChoiceProps) {
  const { added, replaced, unchanged, restored, deleted } = preview.mergeCounts;
  const restoredCount = choice.restoresDeleted ? sumCounts(restored) : 0;
  const stats = [
    { value: formatNumber(sumCounts(added)), label: 'added' },
    { value: formatNumber(sumCounts(replaced)), label: 'replaced' },
    {
      value: formatNumber(sumCounts(unchanged) + sumCounts(restored) - restoredCount),
      label: 'unchanged',
    },
    ...(sumCounts(restored) > 0 ? [{ value: formatNumber(restoredCount), label: 'restored' }] : []),
  ];
  return (
    <>
      <Card style={styles.stats}>
        <StatRow stats={stats} />
      </Card>
      {sumCounts(restored) > 0 && (
        <Card variant="list">
          <SwitchRow
            icon="delete-restore"
            title="Restore what I deleted"
            subtitle={`Brings back ${describeArrivals(restored)}`}
            isOn={choice.restoresDeleted}
            onChange={(restoresDeleted) => onChange({ ...choice, restoresDeleted })}
          />
        </Card>
      )}
      {sumCounts(deleted) > 0 && (
        <Notice
          tone="warning"
          message={`The file marks ${joinPhrases(formatRecordCounts(deleted))} of yours as deleted. Tours, places and entries move to Recently deleted.`}
        />
      )}
      {preview.hasFutureEdits && (
        <Notice
          tone="warning"
          message="This file has edits dated in the future, so they replace yours even if yours came later. Import as new keeps both."
        />
      )}
    </>
  );
}

export function ModeChoice({ preview, choice, onChange }: ModeChoiceProps) {
  const isOneTour = preview.counts.tours === 1;
  const heading = `How should ${isOneTour ? 'it' : 'they'} come in?`;
  const mergeDescription = describeMerge(preview.mergeCounts, choice.restoresDeleted);
  return (
    <View style={styles.section}>
      <SectionHeading title={heading} />
      <View role="radiogroup" aria-label={heading} style={styles.options}>
        <RadioCard
          title="Import as new"
          description={`Adds ${isOneTour ? 'a copy' : 'copies'}. What you have stays as it is.`}
          isSelected={choice.mode === 'new'}
          onPress={() => onChange({ ...choice, mode: 'new' })}
        />
        <RadioCard
          title="Merge"
          description={mergeDescription ?? 'Changes nothing. There is nothing newer here.'}
          isSelected={choice.mode === 'merge'}
          onPress={() => onChange({ ...choice, mode: 'merge' })}
        />
      </View>
      {choice.mode === 'new' ? (
        <DuplicateNotice preview={preview} />
      ) : (
        <MergeDetails preview={preview} choice={choice} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  options: { gap: spacing.sm },
  stats: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
