import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TourRow } from '../../components/TourRow';
import type { IconName } from '../../config/icons';
import { colors, spacing } from '../../config/theme';
import { formatShortDistance } from '../../format/shortDistance';
import type { GpxTour } from '../../services/import/gpx/gpxTour';
import { useSettingsStore } from '../../stores/settingsStore';

/** A smaller gap is the scatter of two fixes. */
const MIN_SHOWN_GAP_M = 10;
const WARNING_GAP_SHARE = 0.1;

interface GpxTourRowProps {
  tour: Pick<GpxTour, 'summary' | 'gapDistanceM'> & Partial<Pick<GpxTour, 'original'>>;
  isSelected?: boolean;
  /** Without it the row has no checkbox. */
  onToggle?: (tourId: string) => void;
}

function Remark({ icon, text, isWarning }: { icon: IconName; text: string; isWarning?: boolean }) {
  const color = isWarning ? colors.warning : colors.textSecondary;
  return (
    <Row gap={6} style={styles.remark}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="metadata" color={color} numberOfLines={3} style={styles.remarkText}>
        {text}
      </Text>
    </Row>
  );
}

function describeOriginal(
  { name, isInLogbook }: NonNullable<GpxTour['original']>,
  tourName: string,
) {
  if (!isInLogbook) return `The same as “${name}” above`;
  return name === tourName ? 'Already in your logbook' : `Already in your logbook as “${name}”`;
}

export const GpxTourRow = memo(function GpxTourRow({
  tour,
  isSelected,
  onToggle,
}: GpxTourRowProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const { summary, gapDistanceM, original } = tour;
  const hasGaps = gapDistanceM !== null && gapDistanceM >= MIN_SHOWN_GAP_M;
  return (
    <TourRow
      tour={summary}
      isChecked={isSelected}
      onPress={onToggle && (() => onToggle(summary.id))}
    >
      {(original || hasGaps || gapDistanceM === null) && (
        <View style={styles.remarks}>
          {original && (
            <Remark icon="content-copy" text={describeOriginal(original, summary.name)} isWarning />
          )}
          {hasGaps && (
            <Remark
              icon="map-marker-distance"
              text={`Includes ${formatShortDistance(Math.round(gapDistanceM), unit)} across gaps`}
              isWarning={gapDistanceM > WARNING_GAP_SHARE * summary.distanceM}
            />
          )}
          {gapDistanceM === null && (
            <Remark icon="map-marker-multiple-outline" text="Places that aren’t on a track" />
          )}
        </View>
      )}
    </TourRow>
  );
});

const styles = StyleSheet.create({
  remarks: {
    gap: spacing.xs,
    marginHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  remark: { alignItems: 'flex-start' },
  remarkText: { flex: 1 },
});
