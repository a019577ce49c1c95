import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthBars } from '@/components/calendar/MonthBars';
import type { OverlayComponentProps } from '@/components/calendar/MonthList';
import { VisibleMonthContext } from '@/components/calendar/MonthViewContext';
import { getMonth } from '@/utils/dates';

/** The layer above one month's days, for whatever spans several of them. */
export function MonthOverlay({ current }: OverlayComponentProps) {
  const month = getMonth(current);
  const isVisible = use(VisibleMonthContext) === month;

  return (
    <View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <MonthBars month={month} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { zIndex: 1, pointerEvents: 'box-none' },
});
