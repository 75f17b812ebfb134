import { useState } from 'react';

import { Button } from '../../components/Button';
import { FINE_DETAIL } from '../../domain/recording/recording';
import type { Tour } from '../../domain/records';
import { useIsRecording } from '../../hooks/useRecording';
import { useSettingsStore } from '../../stores/settingsStore';
import { DetailSheet } from './DetailSheet';
import { useStartRecording } from './useStartRecording';

export function RecordButton({ tour }: { tour: Tour }) {
  const intervalS = useSettingsStore((settings) => settings.waypointIntervalS);
  const minMoveM = useSettingsStore((settings) => settings.waypointMinMoveM);
  const isRecording = useIsRecording(tour.id);
  const { start, isPending } = useStartRecording(tour);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isRecording) return null;

  const usualDetail = { intervalS, minMoveM };
  const isCoarse = intervalS > FINE_DETAIL.intervalS || minMoveM > FINE_DETAIL.minMoveM;
  const offersFineDetail = isCoarse && (tour.type === 'hike' || tour.type === 'bike');
  return (
    <>
      <Button
        label="Record"
        icon="record-circle-outline"
        variant="secondary"
        isLoading={isPending}
        onPress={() => (offersFineDetail ? setIsSheetOpen(true) : start(usualDetail))}
      />
      <DetailSheet
        isOpen={isSheetOpen}
        usualDetail={usualDetail}
        onStart={start}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
