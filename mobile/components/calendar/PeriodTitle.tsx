import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeriodPicker } from '@/components/calendar/PeriodPicker';
import type { CalendarPeriod } from '@/components/calendar/useCalendarPeriod';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { sizes, typography } from '@/theme';
import { getYear } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';

const CHEVRON_SIZE = 16;
const CHEVRON_GAP = 3;

/** An upper estimate of a bold character's average width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.61;

function getFittingFontSize(text: string, width: number): number {
  const textWidth = width - CHEVRON_SIZE - CHEVRON_GAP;
  const fontSize = Math.floor(textWidth / (text.length * CHARACTER_WIDTH_RATIO));
  return Math.max(Math.min(fontSize, typography.title.fontSize), typography.label.fontSize);
}

function getTitle({ mode, month }: CalendarPeriod, width: number): string {
  if (mode === 'year') return String(getYear(month));
  const longTitle = formatMonth(month);
  const isLegible = getFittingFontSize(longTitle, width) > typography.section.fontSize;
  return isLegible ? longTitle : formatMonth(month, 'short');
}

/** The month or year on screen, fitted to the space left in its row. It opens the picker. */
export function PeriodTitle({ period }: { period: CalendarPeriod }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width, onLayout } = useLayoutWidth(Infinity);
  const title = getTitle(period, width);

  function selectMonth(month: string) {
    period.setMonth(month);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.container} onLayout={onLayout}>
      <Touchable
        aria-label={`${getTitle(period, Infinity)}, choose a ${period.mode}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text
          variant="title"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.title, { fontSize: getFittingFontSize(title, width) }]}
        >
          {title}
        </Text>
        <Icon name="chevron-down" size={CHEVRON_SIZE} tone="muted" />
      </Touchable>
      <Sheet
        isOpen={isPickerOpen}
        title={`Go to ${period.mode}`}
        onClose={() => setIsPickerOpen(false)}
      >
        <PeriodPicker period={period} onSelect={selectMonth} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHEVRON_GAP,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
