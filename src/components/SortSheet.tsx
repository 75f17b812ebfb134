import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TOUR_SORT_LABELS, type TourSort } from '../config/settings';
import { colors, spacing } from '../config/theme';

const SORT_GROUPS: { title: string; sorts: TourSort[] }[] = [
  { title: 'Start date', sorts: ['date-desc', 'date-asc'] },
  { title: 'Name', sorts: ['name-asc', 'name-desc'] },
  { title: 'Distance', sorts: ['distance-desc', 'distance-asc'] },
  { title: 'Place count', sorts: ['places-desc', 'places-asc'] },
];

interface SortSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  sort: TourSort;
  onChange: (sort: TourSort) => void;
}

export function SortSheet({ sort, onChange, ...sheet }: SortSheetProps) {
  return (
    <Sheet {...sheet}>
      {SORT_GROUPS.map(({ title, sorts }) => (
        <View key={title} style={styles.group}>
          <Text variant="label" color={colors.textSecondary}>
            {title}
          </Text>
          <SegmentedControl
            label={title}
            options={sorts.map((value) => ({ value, label: TOUR_SORT_LABELS[value] }))}
            value={sort}
            onChange={(value) => {
              sheet.onClose();
              onChange(value);
            }}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
