import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';
import type { CalendarDate } from '../../domain/records';
import type { LocalDateTime } from '../../domain/timeZone';
import { getToday } from '../../domain/today';
import { formatTimeZone } from '../../format/places';
import type { PlaceFormValues } from './placeForm';

const NOON = '12:00';

type Visit = Pick<PlaceFormValues, 'arrivedAt' | 'leftAt'>;

interface VisitFieldsProps {
  values: Visit;
  departureError?: string;
  /** Where the date pickers open while no time is set; null is today. */
  defaultDate: CalendarDate | null;
  /** Null while the place has no position. */
  timeZone: string | null;
  /** The zone of the stored place, if an existing one is edited. */
  storedTimeZone: string | null;
  onChange: (changes: Partial<Visit>) => void;
}

export function VisitFields(props: VisitFieldsProps) {
  const { values, timeZone, storedTimeZone, onChange } = props;
  const { arrivedAt, leftAt } = values;
  const defaultDate = props.defaultDate ?? getToday();
  const hasChangedZone = timeZone && storedTimeZone && timeZone !== storedTimeZone;

  return (
    <View style={styles.fields}>
      <DateTimeField
        label="Arrival"
        value={arrivedAt}
        defaultDate={defaultDate}
        getDefaultTime={() => NOON}
        onChange={(value) => onChange({ arrivedAt: value })}
      />
      <DateTimeField
        label="Departure"
        value={leftAt}
        error={props.departureError}
        defaultDate={arrivedAt?.date ?? defaultDate}
        getDefaultTime={(date) =>
          date === arrivedAt?.date && arrivedAt.time > NOON ? arrivedAt.time : NOON
        }
        onChange={(value) => onChange({ leftAt: value })}
      />
      {hasChangedZone && (arrivedAt || leftAt) ? (
        <Notice
          icon="earth"
          message={`The pin is now in another time zone. The times stay as shown, in ${formatTimeZone(timeZone)}.`}
        />
      ) : (
        <Text variant="metadata">
          As the clocks showed there{timeZone && ` (${formatTimeZone(timeZone)})`}
        </Text>
      )}
    </View>
  );
}

interface DateTimeFieldProps {
  label: string;
  value: LocalDateTime | null;
  error?: string;
  defaultDate: CalendarDate;
  getDefaultTime: (date: CalendarDate) => string;
  onChange: (value: LocalDateTime | null) => void;
}

/** Picking either half fills the other with its default. */
function DateTimeField(props: DateTimeFieldProps) {
  const { label, value, error, defaultDate, getDefaultTime, onChange } = props;
  return (
    <Field label={label} error={error}>
      <Row>
        <DateField
          label={`${label} date`}
          isLabelHidden
          isInvalid={Boolean(error)}
          value={value?.date ?? null}
          initialValue={defaultDate}
          style={styles.date}
          onChange={(date) => onChange({ date, time: value?.time ?? getDefaultTime(date) })}
          onClear={() => onChange(null)}
        />
        <DateField
          mode="time"
          label={`${label} time`}
          isLabelHidden
          isInvalid={Boolean(error)}
          value={value?.time ?? null}
          initialValue={getDefaultTime(defaultDate)}
          style={styles.time}
          onChange={(time) => onChange({ date: value?.date ?? defaultDate, time })}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  date: { flex: 4 },
  time: { flex: 3 },
});
