import { formatShortDistance } from '../../format/shortDistance';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { StepperRow } from '../Settings/StepperRow';
import { formatWindow } from './photoText';

const RADII_M = [50, 100, 250, 500, 1000, 2000, 5000];
const WINDOWS_H = [1, 2, 3, 6, 12, 24, 48];

export function MatchSettingsRows() {
  const { photoRadiusM, photoWindowH, unit } = useSettingsStore();
  return (
    <>
      <StepperRow
        icon="map-marker-radius-outline"
        title="Radius"
        label="Photo radius"
        steps={RADII_M}
        value={photoRadiusM}
        formatValue={(value) => formatShortDistance(value, unit)}
        onChange={(value) => updateSettings({ photoRadiusM: value })}
      />
      <StepperRow
        icon="clock-outline"
        title="Time window"
        label="Photo time window"
        steps={WINDOWS_H}
        value={photoWindowH}
        formatValue={formatWindow}
        onChange={(value) => updateSettings({ photoWindowH: value })}
      />
    </>
  );
}
