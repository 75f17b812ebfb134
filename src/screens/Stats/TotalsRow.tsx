import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { IconName } from '../../config/icons';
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
    <ListRow
      aria-label={`${title}: ${counts} · ${formatDistance(totals.distanceM, unit)}`}
      title={title}
      subtitle={counts}
      icon={icon}
      trailing={<Text variant="row">{formatDistanceValue(totals.distanceM, unit)}</Text>}
      onPress={onPress}
    />
  );
}
