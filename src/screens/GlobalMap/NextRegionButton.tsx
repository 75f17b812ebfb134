import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../config/theme';
import { formatCount } from '../../format/numbers';

interface NextRegionButtonProps {
  tourCount: number;
  top: number;
  onPress: () => void;
}

/** Leads to the tours that are too far away to share the screen with the current ones. */
export function NextRegionButton({ tourCount, top, onPress }: NextRegionButtonProps) {
  return (
    <View style={[styles.container, { top }]}>
      <Chip
        label={`${formatCount(tourCount, 'more tour')} elsewhere`}
        icon="earth"
        trailingIcon="chevron-right"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    // Above the scrim, which the screen draws after the map.
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
