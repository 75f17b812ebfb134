import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { createCountStat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import { splitIntoBatches } from '../../domain/batches';
import type { Totals } from '../../domain/stats/totals';
import { formatDistanceValue } from '../../format/numbers';
import { useSettingsStore } from '../../stores/settingsStore';
import { describeDistance } from './statsText';

/** The figures of a large logbook take two rows. */
const MAX_ROW_CHARACTER_COUNT = 15;
const PENDING_COUNTRY_STAT = { value: '…', label: 'countries' };

interface TotalsCardProps {
  totals: Totals;
  /** Undefined until the countries are counted. */
  countryCount: number | undefined;
}

export function TotalsCard({ totals, countryCount }: TotalsCardProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const stats = [
    createCountStat(totals.tourCount, 'tour'),
    createCountStat(totals.dayCount, 'day'),
    createCountStat(totals.placeCount, 'place'),
    countryCount === undefined
      ? PENDING_COUNTRY_STAT
      : createCountStat(countryCount, 'country', 'countries'),
  ];
  const fitsOneRow = stats.map((stat) => stat.value).join('').length <= MAX_ROW_CHARACTER_COUNT;
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.distance}>
        <Text testID="total-distance" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatDistanceValue(totals.distanceM, unit)}
          <Text variant="section" color={colors.textSecondary} style={styles.unit}>
            {`\u2002${unit}`}
          </Text>
        </Text>
        <Text variant="metadata">{describeDistance(totals.distanceM)}</Text>
      </View>
      {splitIntoBatches(stats, fitsOneRow ? 4 : 2).map((rowStats, index) => (
        <StatRow key={index} stats={rowStats} />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  distance: { paddingHorizontal: 10 },
  // A nested line height would replace that of the whole line on a phone.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
