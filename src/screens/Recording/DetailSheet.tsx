import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RadioCard } from '../../components/RadioCard';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import type { RecordingDetail } from '../../domain/recording/fix';
import { FINE_DETAIL } from '../../domain/recording/recording';
import { useSettingsStore } from '../../stores/settingsStore';
import { describeDetail } from './detailText';

interface DetailSheetProps {
  isOpen: boolean;
  usualDetail: RecordingDetail;
  onStart: (detail: RecordingDetail) => void;
  onClose: () => void;
}

/** Offers the finer preset before a hike or a bike ride is recorded. */
export function DetailSheet({ isOpen, usualDetail, onStart, onClose }: DetailSheetProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const [isFine, setIsFine] = useState(true);

  function handleStart(): void {
    onClose();
    onStart(isFine ? FINE_DETAIL : usualDetail);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="How much detail?"
      subtitle="Trails bend more than roads do."
      footer={<Button label="Start recording" icon="record-circle-outline" onPress={handleStart} />}
    >
      <View role="radiogroup" aria-label="Detail of the path" style={styles.options}>
        <RadioCard
          title="Every switchback"
          description={describeDetail(FINE_DETAIL, unit)}
          isSelected={isFine}
          onPress={() => setIsFine(true)}
        />
        <RadioCard
          title="As in Settings"
          description={`${describeDetail(usualDetail, unit)} Easier on the battery.`}
          isSelected={!isFine}
          onPress={() => setIsFine(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
