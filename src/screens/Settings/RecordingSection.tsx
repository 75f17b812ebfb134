import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { formatShortDistance } from '../../format/shortDistance';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { formatInterval } from '../Recording/detailText';
import { StepperRow } from './StepperRow';

const INTERVALS_S = [5, 10, 15, 30, 60, 120, 300, 600];
const MIN_MOVES_M = [10, 25, 50, 100, 200, 500, 1000];

export function RecordingSection() {
  const { waypointIntervalS, waypointMinMoveM, unit } = useSettingsStore();
  return (
    <>
      <SectionHeading title="Recording" detail="Between points" />
      <Card variant="list">
        <StepperRow
          icon="timer-outline"
          title="Interval"
          label="Waypoint interval"
          steps={INTERVALS_S}
          value={waypointIntervalS}
          formatValue={formatInterval}
          onChange={(value) => updateSettings({ waypointIntervalS: value })}
        />
        <StepperRow
          icon="map-marker-distance"
          title="Distance"
          label="Waypoint step"
          steps={MIN_MOVES_M}
          value={waypointMinMoveM}
          formatValue={(value) => formatShortDistance(value, unit)}
          onChange={(value) => updateSettings({ waypointMinMoveM: value })}
        />
      </Card>
    </>
  );
}
