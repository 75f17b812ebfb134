import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';
import type { Place } from '../../domain/records';
import { getTimeZone, toLocalDateTime } from '../../domain/timeZone';
import { formatInstant } from '../../format/dates';
import { formatDuration } from '../../format/numbers';
import { formatTimeZone } from '../../format/places';

export function VisitCard({ place, onAddTimes }: { place: Place; onAddTimes: () => void }) {
  const { arrivedAt, leftAt } = place;
  const firstInstant = arrivedAt ?? leftAt;
  if (firstInstant === null) {
    return (
      <Card variant="list">
        <ListRow
          icon="clock-outline"
          title="Add your times"
          subtitle="When were you here?"
          onPress={onAddTimes}
        />
      </Card>
    );
  }

  const timeZone = getTimeZone(place);
  const year = toLocalDateTime(firstInstant, timeZone).date.slice(0, 4);
  const stayMs = arrivedAt && leftAt ? Date.parse(leftAt) - Date.parse(arrivedAt) : null;
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.facts}>
        {arrivedAt && (
          <Fact label="Arrived" value={formatInstant(arrivedAt, timeZone, { hasYear: false })} />
        )}
        {leftAt && (
          <Fact label="Left" value={formatInstant(leftAt, timeZone, { hasYear: false })} />
        )}
        {stayMs !== null && <Fact label="Stay" value={formatDuration(stayMs)} />}
      </Row>
      <Text variant="caption">
        {year} · {formatTimeZone(timeZone)}
      </Text>
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.fact}>
      <Text variant="caption">{label}</Text>
      <Text variant="row">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  facts: { rowGap: spacing.sm },
  fact: { flexGrow: 1 },
});
