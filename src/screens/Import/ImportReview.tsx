import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FileCard } from '../../components/FileCard';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import type { IconName } from '../../config/icons';
import { createId } from '../../device/createId';
import { formatInstantDate } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { useDatabase } from '../../hooks/useDatabase';
import { importAsNew, importByMerge } from '../../services/import/importRecords';
import type { ImportSource } from '../../services/import/importSource';
import type { ExportPreview } from '../../services/import/loadPreview';
import type { TaskOptions } from '../../services/progress';
import { describeMerge } from './describeMerge';
import { ImportWarnings } from './ImportWarnings';
import { ModeChoice, type ImportChoice } from './ModeChoice';
import { PreviewTourRow } from './PreviewTourRow';
import { reviewStyles } from './reviewStyles';
import { useImportAction } from './useImportAction';

/** A longer list starts shortened, so that the choice below it is in view. */
const MAX_FULL_LIST_LENGTH = 3;
const SHORT_LIST_LENGTH = 2;

const SOURCE_ICONS: Record<ImportSource['kind'], IconName> = {
  file: 'file-check-outline',
  text: 'clipboard-check-outline',
  qr: 'qrcode',
};

interface ImportReviewProps extends ExportPreview {
  onChooseAgain: () => void;
}

export function ImportReview({ source, preview, onChooseAgain }: ImportReviewProps) {
  const { tours } = preview;
  const database = useDatabase();
  const action = useImportAction();
  const [isExpanded, setIsExpanded] = useState(false);
  // Merge makes no duplicates when changing phones; a friend's tour becomes a copy of one's own.
  const [choice, setChoice] = useState<ImportChoice>({
    mode: source.kind === 'qr' ? 'new' : 'merge',
    restoresDeleted: true,
  });

  if (tours.length === 0) {
    return (
      <Screen title="Import">
        <EmptyState
          icon="file-hidden"
          title="No tours inside"
          message="This is a Wendlog export, but it holds no tours."
        >
          <Button label="Choose something else" variant="secondary" onPress={onChooseAgain} />
        </EmptyState>
      </Screen>
    );
  }

  const tourCount = formatCount(tours.length, 'tour');
  const isCollapsible = tours.length > MAX_FULL_LIST_LENGTH;
  const hasEffect =
    choice.mode === 'new' || describeMerge(preview.mergeCounts, choice.restoresDeleted) !== null;

  const successMessage = `${choice.mode === 'new' ? 'Imported' : 'Merged'} ${tourCount}`;

  async function writeTours(options: TaskOptions): Promise<string[]> {
    if (choice.mode === 'new') return importAsNew(database, tours, { ...options, createId });
    await importByMerge(database, preview, { ...options, restoresDeleted: choice.restoresDeleted });
    return [];
  }

  const footer = action.isRunning ? (
    <Progress label="Importing…" fraction={action.fraction} onCancel={action.cancel} />
  ) : (
    <>
      <ImportWarnings preview={preview} mode={choice.mode} />
      <Button
        label={hasEffect ? `Import ${tourCount}` : 'Already up to date'}
        isDisabled={!hasEffect}
        onPress={() => void action.start(writeTours, successMessage)}
      />
    </>
  );

  return (
    <Screen title="Import" isScrollable={false} footer={footer}>
      <FlatList
        data={isCollapsible && !isExpanded ? tours.slice(0, SHORT_LIST_LENGTH) : tours}
        keyExtractor={(records) => records.tours[0].id}
        renderItem={({ item }) => <PreviewTourRow records={item} />}
        windowSize={5}
        maxToRenderPerBatch={5}
        contentContainerStyle={reviewStyles.content}
        ListHeaderComponent={
          <FileCard
            icon={SOURCE_ICONS[source.kind]}
            title={source.title}
            subtitle={`Exported ${formatInstantDate(preview.exportedAt)}`}
            counts={preview.counts}
          />
        }
        ListFooterComponent={
          <View style={action.isRunning && reviewStyles.locked}>
            {isCollapsible && (
              <Button
                label={isExpanded ? 'Show fewer' : `Show all ${tourCount}`}
                variant="text"
                isCompact
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
            <ModeChoice preview={preview} choice={choice} onChange={setChoice} />
          </View>
        }
      />
    </Screen>
  );
}
