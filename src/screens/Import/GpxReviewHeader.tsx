import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileCard } from '../../components/FileCard';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../config/theme';
import { formatCount, formatNumber } from '../../format/numbers';
import { countTourRecords } from '../../services/import/importContent';
import {
  describeFailures,
  type FileFailure,
  type GpxPreview,
} from '../../services/import/loadPreview';
import { GpxTourRow } from './GpxTourRow';
import type { GpxSelection } from './useGpxSelection';

const SHORT_FAILURE_LIST_LENGTH = 2;

function FailureNotice({ failures }: { failures: FileFailure[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFailures = isExpanded ? failures : failures.slice(0, SHORT_FAILURE_LIST_LENGTH);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(failures.length, 'file')} left out`}
      message={describeFailures(shownFailures)}
    >
      {shownFailures.length < failures.length && (
        <Button
          label="Show all"
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Notice>
  );
}

interface GpxReviewHeaderProps {
  preview: GpxPreview;
  selection: GpxSelection;
}

export function GpxReviewHeader({ preview, selection }: GpxReviewHeaderProps) {
  const { tours, fileNames, failures } = preview;
  const { selectedIds, trackCount, combination } = selection;
  const isAllSelected = selectedIds.size === tours.length;
  const hasSeveralTracks = tours.filter((tour) => tour.gapDistanceM !== null).length > 1;
  return (
    <View style={styles.header}>
      <FileCard
        icon={fileNames.length > 1 ? 'file-multiple-outline' : 'file-check-outline'}
        title={fileNames.length > 1 ? formatCount(fileNames.length, 'GPX file') : fileNames.join()}
        subtitle="What you have stays as it is"
        counts={countTourRecords(tours.map((tour) => tour.records))}
        hasDiaryCount={false}
      />
      {failures.length > 0 && <FailureNotice failures={failures} />}
      {hasSeveralTracks && (
        <Card variant="list">
          <SwitchRow
            icon="vector-polyline-plus"
            title="Combine into one tour"
            subtitle={
              trackCount > 1
                ? `Joins ${formatNumber(trackCount)} tracks`
                : 'Tick at least two tracks'
            }
            isOn={combination !== null}
            isDisabled={trackCount < 2}
            onChange={selection.setIsCombined}
          />
        </Card>
      )}
      {combination && <GpxTourRow tour={combination} />}
      {tours.length > 1 && (
        <SectionHeading
          title={`${formatNumber(selectedIds.size)} of ${formatNumber(tours.length)} ticked`}
          action={{
            label: isAllSelected ? 'Untick all' : 'Tick all',
            onPress: () => selection.setAllSelected(!isAllSelected),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
