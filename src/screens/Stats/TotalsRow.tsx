import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../config/icons';
import { spacing } from '../../config/theme';
import type { Totals } from '../../domain/stats/totals';
import { formatDistance, formatDistanceValue } from '../../format/numbers';
import { useSettingsStore } from '../../stores/settingsStore';
import { formatTotalCounts } from './statsText';

interface TotalsRowProps {
  title: string;
  icon: IconName;
  totals: Totals;
  onPress: () => void;
}

export function TotalsRow({ title, icon, totals, onPress }: TotalsRowProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const counts = formatTotalCounts(totals);
  return (
    <Touchable
      aria-label={`${title}: ${counts} · ${formatDistance(totals.distanceM, unit)}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Row style={styles.titles}>
          <Text variant="row">{title}</Text>
          <Text variant="row">{formatDistanceValue(totals.distanceM, unit)}</Text>
        </Row>
        <Text variant="metadata">{counts}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
  titles: { justifyContent: 'space-between' },
});
