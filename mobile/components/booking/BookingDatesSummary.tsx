import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme';
import { type BookingDates, countNights } from '@/utils/bookingDates';
import { getYear } from '@/utils/dates';
import type { DateField } from '@/utils/dateSelection';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

type BookingDatesSummaryProps = {
  dates: BookingDates;
  today: string;
  /** The date that the next press on the calendar sets. */
  activeField?: DateField | null;
  onFieldPress?: (field: DateField) => void;
};

const FIELD_LABELS = { checkIn: 'Check-in', checkOut: 'Check-out' };

/** Check-in and check-out side by side, with the night count between them. */
export function BookingDatesSummary(props: BookingDatesSummaryProps) {
  return (
    <View style={styles.row}>
      <DateCell field="checkIn" {...props} />
      {props.dates.checkOut ? (
        <Text variant="label" tone="muted">
          {formatCount(countNights(props.dates), 'night')}
        </Text>
      ) : null}
      <DateCell field="checkOut" {...props} />
    </View>
  );
}

function DateCell({
  field,
  dates,
  today,
  activeField,
  onFieldPress,
}: BookingDatesSummaryProps & { field: DateField }) {
  const date = dates[field];
  const isActive = field === activeField;
  const textStyle = field === 'checkOut' && styles.trailingText;
  const dateText = date ? formatCellDate(date, today) : 'Choose a day';
  const cellProps = { 'aria-label': `${FIELD_LABELS[field]}: ${dateText}`, style: styles.cell };

  const content = (
    <>
      <Text variant="overline" tone={isActive ? 'primary' : 'muted'} style={textStyle}>
        {FIELD_LABELS[field]}
      </Text>
      <Text
        bold
        tone={isActive ? 'primary' : 'default'}
        style={[textStyle, isActive && styles.activeText]}
      >
        {dateText}
      </Text>
    </>
  );

  return onFieldPress ? (
    <Touchable onPress={() => onFieldPress(field)} {...cellProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...cellProps}>
      {content}
    </View>
  );
}

/** A cell has room on one line for the weekday or the year, but not both. */
function formatCellDate(date: string, today: string): string {
  const isCurrentYear = getYear(date) === getYear(today);
  return formatDate(date, { withWeekday: isCurrentYear, withYear: !isCurrentYear });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cell: { flex: 1, paddingVertical: 10 },
  trailingText: { textAlign: 'right' },
  activeText: { textDecorationLine: 'underline' },
});
