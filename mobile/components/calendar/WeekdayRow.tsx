import { StyleSheet, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/components/calendar/monthMetrics';
import { Text } from '@/components/ui/Text';
import { addDays, DAYS_PER_WEEK } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';
import { formatWeekday } from '@/utils/formatDate';

const REFERENCE_SUNDAY = '2023-01-01';

const weekdayNames = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
  formatWeekday(addDays(REFERENCE_SUNDAY, firstWeekday + index)),
);

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayRow() {
  return (
    <View aria-hidden style={styles.row}>
      {weekdayNames.map((name) => (
        <Text
          key={name}
          variant="caption"
          tone="muted"
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 5 },
  name: { flex: 1, textAlign: 'center' },
});
