import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { getMonth, isValidMonth } from '@/utils/dates';
import { clampMonth, getMonthRange } from '@/utils/monthRange';

type CalendarMode = 'month' | 'year';

export type CalendarPeriod = ReturnType<typeof useCalendarPeriod>;

/** Holds the month or year on screen. The route parameter `month` opens that month once. */
export function useCalendarPeriod(today: string) {
  const { month: monthParam = '' } = useLocalSearchParams<{ month?: string }>();
  const [handledMonthParam, setHandledMonthParam] = useState('');
  const [mode, setMode] = useState<CalendarMode>('month');
  const [month, setMonth] = useState(getMonth(today));
  const monthRange = getMonthRange(today);

  const openMonth = useCallback((targetMonth: string) => {
    setMonth(targetMonth);
    setMode('month');
  }, []);

  if (monthParam !== handledMonthParam) {
    setHandledMonthParam(monthParam);
    if (isValidMonth(monthParam)) openMonth(clampMonth(monthParam, monthRange));
  }

  // Clearing the parameter lets a later link to the same month take effect.
  useFocusEffect(
    useCallback(() => {
      if (monthParam) router.setParams({ month: undefined });
    }, [monthParam]),
  );

  return { today, mode, month, monthRange, setMode, setMonth, openMonth };
}
