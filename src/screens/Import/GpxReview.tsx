import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../format/numbers';
import { useDatabase } from '../../hooks/useDatabase';
import { importNewTours } from '../../services/import/importRecords';
import type { GpxPreview } from '../../services/import/loadPreview';
import { GpxReviewHeader } from './GpxReviewHeader';
import { GpxTourRow } from './GpxTourRow';
import { reviewStyles } from './reviewStyles';
import { useGpxSelection } from './useGpxSelection';
import { useImportAction } from './useImportAction';

export function GpxReview({ preview }: { preview: GpxPreview }) {
  const database = useDatabase();
  const selection = useGpxSelection(preview.tours);
  const action = useImportAction();
  const tourCount = formatCount(selection.tourCount, 'tour');

  function startImport(): void {
    void action.start(
      (options) => importNewTours(database, selection.getRecords(), options),
      `Imported ${tourCount}`,
    );
  }

  const footer = action.isRunning ? (
    <Progress label="Importing…" fraction={action.fraction} onCancel={action.cancel} />
  ) : (
    <Button
      label={selection.tourCount > 0 ? `Import ${tourCount}` : 'Tick a tour to import'}
      isDisabled={selection.tourCount === 0}
      onPress={startImport}
    />
  );

  return (
    <Screen title="Import" isScrollable={false} footer={footer}>
      <FlatList
        data={preview.tours}
        extraData={selection.selectedIds}
        keyExtractor={(tour) => tour.summary.id}
        renderItem={({ item }) => (
          <GpxTourRow
            tour={item}
            isSelected={selection.selectedIds.has(item.summary.id)}
            onToggle={selection.toggleTour}
          />
        )}
        windowSize={5}
        style={action.isRunning && reviewStyles.locked}
        contentContainerStyle={reviewStyles.content}
        ListHeaderComponent={<GpxReviewHeader preview={preview} selection={selection} />}
      />
    </Screen>
  );
}
