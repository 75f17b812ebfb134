import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { RadioCard } from '../../components/RadioCard';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';
import { sumCounts } from '../../domain/exportFormat';
import type { ImportPreview } from '../../services/import/importPreview';
import { describeArrivals, describeMerge, describeMergeTotals } from './describeMerge';

export interface ImportChoice {
  mode: 'new' | 'merge';
  restoresDeleted: boolean;
}

interface ModeChoiceProps {
  preview: ImportPreview;
  choice: ImportChoice;
  onChange: (choice: ImportChoice) => void;
}

export function ModeChoice({
  preview: { counts, mergeCounts },
  choice,
  onChange,
}: ModeChoiceProps) {
  const isOneTour = counts.tours === 1;
  const isMerge = choice.mode === 'merge';
  const heading = `How should ${isOneTour ? 'it' : 'they'} come in?`;
  const mergeDescription = describeMerge(mergeCounts, choice.restoresDeleted);
  return (
    <View style={styles.section}>
      <SectionHeading title={heading} />
      <View role="radiogroup" aria-label={heading} style={styles.options}>
        <RadioCard
          title="Import as new"
          description={`Adds ${isOneTour ? 'a copy' : 'copies'}. What you have stays as it is.`}
          isSelected={!isMerge}
          onPress={() => onChange({ ...choice, mode: 'new' })}
        />
        <RadioCard
          title="Merge"
          description={mergeDescription ?? 'Changes nothing. There is nothing newer here.'}
          isSelected={isMerge}
          onPress={() => onChange({ ...choice, mode: 'merge' })}
        />
      </View>
      {isMerge && sumCounts(mergeCounts.restored) > 0 && (
        <Card variant="list">
          <SwitchRow
            icon="delete-restore"
            title="Restore what I deleted"
            subtitle={`Brings back ${describeArrivals(mergeCounts.restored)}`}
            isOn={choice.restoresDeleted}
            onChange={(restoresDeleted) => onChange({ ...choice, restoresDeleted })}
          />
        </Card>
      )}
      {isMerge && (
        <Text variant="caption" align="center">
          {describeMergeTotals(mergeCounts, choice.restoresDeleted)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  options: { gap: spacing.sm },
});
