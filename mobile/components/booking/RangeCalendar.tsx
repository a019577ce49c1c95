import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookingDatesSummary } from '@/components/booking/BookingDatesSummary';
import { RangeDay, RangeDayContext } from '@/components/booking/RangeDay';
import { MonthPager } from '@/components/calendar/MonthPager';
import { PeriodArrows } from '@/components/calendar/PeriodArrows';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { useBookings } from '@/hooks/useBookings';
import { useToday } from '@/hooks/useToday';
import type { Booking, Property } from '@/services/api/generated';
import { sizes, spacing } from '@/theme';
import { type BookingDates, intersectsRange } from '@/utils/bookingDates';
import { getMonth, getYear } from '@/utils/dates';
import { type DateField, selectDate } from '@/utils/dateSelection';
import { formatMonth } from '@/utils/formatDate';
import { clampMonth, getMonthRange } from '@/utils/monthRange';

type RangeCalendarProps = {
  property: Property;
  selection: BookingDates;
  onChange: (selection: BookingDates) => void;
  /** Defaults to the current month. */
  initialMonth?: string;
  /** The booking being edited, whose own nights are not struck out. */
  editedBooking?: Booking;
};

function getDefaultField(selection: BookingDates, isInProgress: boolean): DateField | null {
  if (!selection.checkIn) return 'checkIn';
  return !selection.checkOut || isInProgress ? 'checkOut' : null;
}

export function RangeCalendar({
  property,
  selection,
  onChange,
  initialMonth,
  editedBooking,
}: RangeCalendarProps) {
  const today = useToday(property);
  const monthRange = getMonthRange(today);
  const [month, setMonth] = useState(clampMonth(initialMonth ?? getMonth(today), monthRange));
  const [pressedField, setPressedField] = useState<DateField | null>(null);
  const { data: allBookings = [] } = useBookings(getYear(month), today);

  const bookings = allBookings.filter(
    ({ id, propertyId }) => propertyId === property.id && id !== editedBooking?.id,
  );
  const isInProgress = editedBooking !== undefined && intersectsRange(editedBooking, today, today);
  const activeField = pressedField ?? getDefaultField(selection, isInProgress);

  function handleDayPress(date: string) {
    onChange(selectDate(selection, activeField, date));
    setPressedField(null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <BookingDatesSummary
          dates={selection}
          today={today}
          activeField={activeField}
          onFieldPress={setPressedField}
        />
      </View>
      <Divider />
      <PeriodArrows
        unit="month"
        title={formatMonth(month)}
        month={month}
        monthRange={monthRange}
        onChange={setMonth}
      />
      <RangeDayContext value={{ selection, bookings, today, onDayPress: handleDayPress }}>
        <MonthPager
          testID="range-calendar"
          month={month}
          monthRange={monthRange}
          onMonthChange={setMonth}
          rowHeight={sizes.touchTarget}
          dayComponent={RangeDay}
          hideExtraDays
        />
      </RangeDayContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: 0, paddingBottom: spacing.xs },
  summary: { paddingHorizontal: spacing.sm },
});
