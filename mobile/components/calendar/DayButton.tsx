import { use } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { VisibleMonthContext } from '@/components/calendar/VisibleMonthContext';
import { getMonth } from '@/utils/dates';

type DayButtonProps = PressableProps & {
  date: string;
  /** Whether the day only completes a week on an adjacent month's page. */
  isExtraDay?: boolean;
};

/** A day that screen readers and the keyboard reach only while its own month is on screen. */
export function DayButton({ date, isExtraDay = false, ...props }: DayButtonProps) {
  const isHidden = use(VisibleMonthContext) !== getMonth(date) || isExtraDay;

  return <Pressable role="button" aria-hidden={isHidden} tabIndex={isHidden ? -1 : 0} {...props} />;
}
