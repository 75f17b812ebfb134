import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { createCountStat, StatRow } from '../../components/StatRow';
import { spacing } from '../../config/theme';
import type { TourSummary } from '../../domain/route/summary';
import { getTourDayCount } from '../../domain/tourDates';
import { formatDistanceValue } from '../../format/numbers';
import { useIsRecording } from '../../hooks/useRecording';
import { useSettingsStore } from '../../stores/settingsStore';
import { RecordingBanner } from '../Recording/RecordingBanner';

const TABS = [
  { value: 'places', label: 'Places' },
  { value: 'diary', label: 'Diary' },
  { value: 'notes', label: 'Notes' },
  { value: 'stats', label: 'Stats' },
] as const;

export type TourTab = (typeof TABS)[number]['value'];

interface TourSheetHeaderProps {
  tour: TourSummary;
  tab: TourTab;
  onTabChange: (tab: TourTab) => void;
}

export function TourSheetHeader({ tour, tab, onTabChange }: TourSheetHeaderProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const isRecording = useIsRecording(tour.id);
  const dayCount = getTourDayCount(tour);
  const stats = [
    { value: formatDistanceValue(tour.distanceM, unit), label: unit },
    ...(dayCount === null ? [] : [createCountStat(dayCount, 'day')]),
    createCountStat(tour.placeCount, 'place'),
  ];
  return (
    <>
      <RecordingBanner tour={tour} />
      {!isRecording && <StatRow stats={stats} style={styles.stats} />}
      <SegmentedControl
        label="Tour sections"
        variant="tabs"
        options={TABS}
        value={tab}
        onChange={onTabChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ stats: { marginBottom: spacing.md } });
