import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { joinDateTime, splitDateTime } from '@/utils/localDateTime';

import type { DateFieldProps } from './DateField';
import { DateInput } from './DateInput';
import { Field } from './Field';

/** Two pickers for a `YYYY-MM-DDTHH:mm` value. Inside a form, use `FormDateField` `withTime`. */
export function DateTimeField({ label, hint, error, value, onChange }: DateFieldProps) {
  const { date, time } = splitDateTime(value);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateInput
            mode="date"
            label={`${label}, date`}
            error={error}
            value={date}
            onChange={(nextDate) => onChange(joinDateTime(nextDate, time))}
          />
        </View>
        <View style={styles.time}>
          <DateInput
            mode="time"
            label={`${label}, time`}
            error={error}
            value={time}
            onChange={(nextTime) => onChange(joinDateTime(date, nextTime))}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 1, flexBasis: 132 },
});
