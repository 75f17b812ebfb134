import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import type { IconName } from '../../config/icons';
import { MAP_STYLE_LABELS, MAP_STYLES, type MapStyle } from '../../config/settings';
import { sizes, spacing } from '../../config/theme';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';

export const CONTROLS_HEIGHT = 2 * sizes.touchTarget + spacing.md;

const STYLE_DETAILS: Record<MapStyle, { icon: IconName; subtitle: string }> = {
  standard: { icon: 'map-outline', subtitle: 'A quiet map that lets your routes stand out' },
  satellite: { icon: 'satellite-variant', subtitle: 'The landscape from above' },
  hybrid: { icon: 'earth', subtitle: 'The landscape with roads and names' },
};

const STYLE_OPTIONS = MAP_STYLES.map((value) => ({
  value,
  label: MAP_STYLE_LABELS[value],
  ...STYLE_DETAILS[value],
}));

export function MapControls({ bottom, onFitPress }: { bottom: number; onFitPress: () => void }) {
  const mapStyle = useSettingsStore((settings) => settings.mapStyle);
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);
  return (
    <View style={[styles.controls, { bottom: bottom + spacing.md }]}>
      <IconButton
        icon="layers-outline"
        label="Map style"
        variant="glass"
        onPress={() => setIsStyleSheetOpen(true)}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label="Show all tours"
        variant="glass"
        onPress={onFitPress}
      />
      <OptionSheet
        title="Map style"
        isOpen={isStyleSheetOpen}
        onClose={() => setIsStyleSheetOpen(false)}
        options={STYLE_OPTIONS}
        value={mapStyle}
        onChange={(value) => updateSettings({ mapStyle: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.gutter, gap: spacing.md },
});
