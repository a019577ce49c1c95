import { StyleSheet, View } from 'react-native';

import { MonthBars } from '@/components/calendar/MonthBars';
import type { OverlayComponentProps } from '@/components/calendar/MonthList';
import { MonthSeasons } from '@/components/calendar/MonthSeasons';
import { useMonthPage } from '@/components/calendar/useMonthPage';
import { getMonth } from '@/utils/dates';

// `inert` also removes the children from a browser's tab order.
const HIDDEN_PROPS = { 'aria-hidden': true, inert: true };

/** The layer above one month's days, for whatever spans several of them. */
export function MonthOverlay({ current }: OverlayComponentProps) {
  const month = getMonth(current);
  const { isVisible, hasContent } = useMonthPage(month);
  if (!hasContent) return null;

  return (
    <View {...(!isVisible && HIDDEN_PROPS)} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <MonthSeasons month={month} />
      <MonthBars month={month} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { zIndex: 1, pointerEvents: 'box-none' },
});
