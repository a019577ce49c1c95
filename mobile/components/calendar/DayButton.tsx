import { Pressable, type PressableProps } from 'react-native';

import { useMonthPage } from '@/components/calendar/useMonthPage';
import { getMonth } from '@/utils/dates';

type DayButtonProps = PressableProps & {
  date: string;
  /** Differs from the month of `date` for a day that completes a week of an adjacent month. */
  pageMonth?: string;
};

/** A day that screen readers and the keyboard reach only while its own month is on screen. */
export function DayButton({ date, pageMonth = getMonth(date), ...props }: DayButtonProps) {
  const { isVisible, hasContent } = useMonthPage(pageMonth);
  if (!hasContent) return null;

  const isHidden = !isVisible || pageMonth !== getMonth(date);
  return <Pressable role="button" aria-hidden={isHidden} tabIndex={isHidden ? -1 : 0} {...props} />;
}
