import { router } from 'expo-router';
import { useCallback, useDeferredValue } from 'react';

import { Agenda } from '@/components/calendar/Agenda';
import { CalendarLayout } from '@/components/calendar/CalendarLayout';
import { CalendarToolbar } from '@/components/calendar/CalendarToolbar';
import { MonthView } from '@/components/calendar/MonthView';
import { PropertyFilter } from '@/components/calendar/PropertyFilter';
import { SeasonLinks } from '@/components/calendar/SeasonLinks';
import { useCalendarData } from '@/components/calendar/useCalendarData';
import { useCalendarPeriod } from '@/components/calendar/useCalendarPeriod';
import { YearNightsLink } from '@/components/calendar/YearNightsLink';
import { YearSwipeArea } from '@/components/calendar/YearSwipeArea';
import { YearView } from '@/components/calendar/YearView';
import { QueryView } from '@/components/ui/QueryView';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/services/api/generated';
import { findDefaultProperty } from '@/utils/defaultProperty';
import { getYear } from '@/utils/dates';

/** `properties` must not be empty. */
export function CalendarContent({ properties }: { properties: Property[] }) {
  const today = useToday(properties[0]);
  const period = useCalendarPeriod(today);
  const { mode, month } = period;
  const year = getYear(month);
  // The data includes both adjacent years, so a step into one of them need not wait for it.
  const data = useCalendarData(properties, useDeferredValue(year), today);
  const { bookings, seasons, visibleProperties } = data;
  const gridProps = { bookings, properties: visibleProperties, seasons, today };

  const bookFromDate = useCallback(
    (checkIn: string) => {
      const propertyId = findDefaultProperty(visibleProperties, bookings, checkIn)?.id;
      router.navigate({ pathname: '/bookings/new', params: { checkIn, propertyId } });
    },
    [visibleProperties, bookings],
  );

  function bookInMonth() {
    const propertyId = visibleProperties.at(0)?.id;
    router.navigate({ pathname: '/bookings/new', params: { month, propertyId } });
  }

  const toolbar = (
    <CalendarToolbar period={period} onAdd={bookInMonth}>
      <PropertyFilter properties={data.listedProperties} visibleProperties={visibleProperties} />
    </CalendarToolbar>
  );

  if (mode === 'year') {
    return (
      <CalendarLayout toolbar={toolbar}>
        <QueryView query={data.query}>
          {() => (
            <>
              <YearSwipeArea period={period}>
                <YearView year={year} onMonthPress={period.openMonth} {...gridProps} />
              </YearSwipeArea>
              <YearNightsLink year={year} bookings={bookings} />
            </>
          )}
        </QueryView>
      </CalendarLayout>
    );
  }

  return (
    <CalendarLayout toolbar={toolbar} details={<Agenda month={month} data={data} />}>
      <MonthView
        month={month}
        onMonthChange={period.setMonth}
        onDayPress={bookFromDate}
        {...gridProps}
      />
      <SeasonLinks month={month} seasons={seasons} today={today} />
    </CalendarLayout>
  );
}
