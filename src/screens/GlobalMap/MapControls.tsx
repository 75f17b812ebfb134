import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MapStyleSheet } from '../../components/map/MapStyleSheet';
import { sizes, spacing } from '../../config/theme';

export const CONTROLS_HEIGHT = 2 * sizes.touchTarget + spacing.md;

export function MapControls({ bottom, onFitPress }: { bottom: number; onFitPress: () => void }) {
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
      <MapStyleSheet isOpen={isStyleSheetOpen} onClose={() => setIsStyleSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.gutter, gap: spacing.md },
});
