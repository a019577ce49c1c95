import { createContext, use, useDeferredValue } from 'react';

/** The month on screen in a `MonthPager`. */
export const VisibleMonthContext = createContext('');

/**
 * Returns the state of the page of `month`. A page that mounts off screen gets its content in a
 * background render, so that it does not delay the page on screen.
 */
export function useMonthPage(month: string) {
  const isVisible = use(VisibleMonthContext) === month;
  const hasContent = useDeferredValue(true, isVisible);
  return { isVisible, hasContent };
}
