import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../config/theme';
import { sumTours } from '../../domain/stats/totals';
import { formatCount, formatDistance, formatNumber } from '../../format/numbers';
import type { FilteredTours } from '../../hooks/useFilteredTours';
import { useSettingsStore } from '../../stores/settingsStore';
import { PendingSyncBadge } from './PendingSyncBadge';

export function ToursHeader({ status, tours, allTours, isFiltered }: FilteredTours) {
  const navigation = useNavigation();
  const unit = useSettingsStore((settings) => settings.unit);
  const { distanceM } = useMemo(() => sumTours(tours), [tours]);
  const matchCountText = isFiltered ? `${formatNumber(tours.length)} of ` : '';
  const subtitle =
    status === 'success' && allTours.length > 0
      ? `${matchCountText}${formatCount(allTours.length, 'tour')} · ${formatDistance(distanceM, unit)}`
      : 'Your travel logbook';

  return (
    <View style={styles.header}>
      <Row gap={10} style={styles.row}>
        <View style={styles.titles}>
          <Wordmark />
          <Text variant="metadata" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit>
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon="tray-arrow-down"
          label="Import"
          onPress={() => navigation.navigate('Import')}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <PendingSyncBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  titles: { flex: 1 },
});
