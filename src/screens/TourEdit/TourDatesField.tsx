import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { DateField } from '../../components/DateField';
import { FieldError } from '../../components/Field';
import { Row } from '../../components/Row';
import { spacing } from '../../config/theme';
import type { TourFields } from '../../domain/records';

const MIN_FIELD_WIDTH = 156;

type TourDates = Pick<TourFields, 'startDate' | 'endDate'>;

interface TourDatesFieldProps extends Pick<ViewProps, 'onLayout'> {
  dates: TourDates;
  /** The end date's error. */
  error?: string;
  onChange: (changes: Partial<TourDates>) => void;
}

export function TourDatesField({ dates, error, onChange, onLayout }: TourDatesFieldProps) {
  // The fields stack on a screen that is too narrow for two whole dates.
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <View onLayout={onLayout} style={styles.container}>
      <Row isWrapping style={styles.row}>
        <DateField
          label="Start"
          value={dates.startDate}
          initialValue={dates.endDate}
          onChange={(startDate) => onChange({ startDate })}
          onClear={() => onChange({ startDate: null })}
          style={fieldStyle}
        />
        <DateField
          label="End"
          value={dates.endDate}
          initialValue={dates.startDate}
          isInvalid={error !== undefined}
          onChange={(endDate) => onChange({ endDate })}
          onClear={() => onChange({ endDate: null })}
          style={fieldStyle}
        />
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: spacing.sm },
  row: { alignSelf: 'stretch', alignItems: 'flex-start', rowGap: spacing.md },
});
