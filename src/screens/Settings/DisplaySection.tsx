import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SortSheet } from '../../components/SortSheet';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import {
  DISTANCE_UNITS,
  LINE_WIDTHS,
  MAP_STYLE_LABELS,
  MAP_STYLES,
  TOUR_SORT_LABELS,
} from '../../config/settings';
import { spacing } from '../../config/theme';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { DisplayPreview } from './DisplayPreview';

const MAP_STYLE_OPTIONS = MAP_STYLES.map((value) => ({ value, label: MAP_STYLE_LABELS[value] }));
const UNIT_OPTIONS = DISTANCE_UNITS.map((value) => ({ value, label: value }));

export function DisplaySection() {
  const settings = useSettingsStore();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  return (
    <>
      <SectionHeading title="Display" detail="Only on this phone" />
      <Card variant="list">
        <View style={styles.map}>
          <DisplayPreview settings={settings} />
          <SegmentedControl
            label="Map style"
            options={MAP_STYLE_OPTIONS}
            value={settings.mapStyle}
            onChange={(mapStyle) => updateSettings({ mapStyle })}
          />
        </View>
        <ListRow
          icon="vector-polyline"
          title="Line width"
          trailing={
            <Stepper
              label="Line width"
              steps={LINE_WIDTHS}
              value={settings.lineWidth}
              onChange={(lineWidth) => updateSettings({ lineWidth })}
            />
          }
        />
        <SwitchRow
          icon="label-outline"
          title="Place labels"
          isOn={settings.showLabels}
          onChange={(showLabels) => updateSettings({ showLabels })}
        />
        <SwitchRow
          icon="dots-horizontal"
          title="Hidden waypoints"
          isOn={settings.showHidden}
          onChange={(showHidden) => updateSettings({ showHidden })}
        />
        <ListRow
          icon="ruler"
          title="Distance"
          trailing={
            <SegmentedControl
              label="Distance unit"
              options={UNIT_OPTIONS}
              value={settings.unit}
              onChange={(unit) => updateSettings({ unit })}
              style={styles.unitControl}
            />
          }
        />
        <ListRow
          icon="sort-variant"
          title="Default sort"
          value={TOUR_SORT_LABELS[settings.defaultSort]}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </Card>
      <SortSheet
        isOpen={isSortSheetOpen}
        title="Default sort"
        sort={settings.defaultSort}
        onChange={(defaultSort) => updateSettings({ defaultSort })}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { gap: spacing.sm, paddingTop: 10, paddingBottom: spacing.sm },
  unitControl: { width: 96 },
});
