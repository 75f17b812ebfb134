import type { IconName } from '../../config/icons';
import { MAP_STYLE_LABELS, MAP_STYLES, type MapStyle } from '../../config/settings';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { OptionSheet } from '../OptionSheet';

const STYLE_DETAILS: Record<MapStyle, { icon: IconName; subtitle: string }> = {
  standard: { icon: 'map-outline', subtitle: 'Quiet, so your routes stand out' },
  satellite: { icon: 'satellite-variant', subtitle: 'The landscape from above' },
  hybrid: { icon: 'earth', subtitle: 'Satellite with roads and names' },
};

const STYLE_OPTIONS = MAP_STYLES.map((value) => ({
  value,
  label: MAP_STYLE_LABELS[value],
  ...STYLE_DETAILS[value],
}));

export function MapStyleSheet(props: { isOpen: boolean; onClose: () => void }) {
  const mapStyle = useSettingsStore((settings) => settings.mapStyle);
  return (
    <OptionSheet
      {...props}
      title="Map style"
      options={STYLE_OPTIONS}
      value={mapStyle}
      onChange={(value) => updateSettings({ mapStyle: value })}
    />
  );
}
