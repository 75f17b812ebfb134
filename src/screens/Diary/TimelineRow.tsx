import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { applyAlpha } from '../../config/colorMath';
import { colors, MAX_FONT_SCALE, radii, spacing, typography } from '../../config/theme';
import { getDayLabel, type TimelineEntry } from '../../domain/diary';
import type { Tour } from '../../domain/records';
import { formatDate } from '../../format/dates';

const DOT_SIZE = 12;

interface TimelineRowProps {
  entry: TimelineEntry;
  tour: Tour;
  isFirstOfDay: boolean;
}

export function TimelineRow({ entry, tour, isFirstOfDay }: TimelineRowProps) {
  const navigation = useNavigation();
  const headingHeight =
    typography.row.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const dotTop = spacing.xs + (headingHeight - DOT_SIZE) / 2;
  const dayLabel = getDayLabel(tour, entry.date);
  const hasYear = entry.date.slice(0, 4) !== tour.startDate?.slice(0, 4);
  const dateText = formatDate(entry.date, { hasYear, hasWeekday: true });

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {isFirstOfDay && (
          <View style={[styles.dot, { backgroundColor: tour.color, marginTop: dotTop }]} />
        )}
        <View style={[styles.line, { backgroundColor: applyAlpha(tour.color, 0.3) }]} />
      </View>
      <View style={styles.content}>
        {isFirstOfDay && (
          <Row accessible role="heading" isWrapping gap={spacing.sm} style={styles.heading}>
            <Text variant="row">{dayLabel ?? dateText}</Text>
            {dayLabel !== null && <Text variant="metadata">{dateText}</Text>}
          </Row>
        )}
        <Card
          variant="raised"
          accessibilityHint="Edits this entry"
          onPress={() => navigation.navigate('DiaryEdit', { entryId: entry.id })}
        >
          {entry.placeName !== null && (
            <Row gap={spacing.xs}>
              <Icon name="map-marker" size={15} color={colors.primary} />
              <Text
                variant="metadata"
                color={colors.primary}
                numberOfLines={1}
                style={styles.place}
              >
                {entry.placeName}
              </Text>
            </Row>
          )}
          <Text>{entry.text}</Text>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: DOT_SIZE, alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginBottom: 4, borderRadius: radii.pill },
  line: { flex: 1, width: 2 },
  content: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
  heading: { alignItems: 'baseline', marginTop: spacing.xs },
  place: { flexShrink: 1 },
});
