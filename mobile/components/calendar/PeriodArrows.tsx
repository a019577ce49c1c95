import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { addMonths } from '@/utils/dates';
import type { MonthRange } from '@/utils/monthRange';

type PeriodArrowsProps = {
  unit: 'month' | 'year';
  month: string;
  monthRange: MonthRange;
  onChange: (month: string) => void;
  /** Shown between the arrows. */
  title?: string;
  /** Narrows the arrows to what a mouse needs. */
  isCompact?: boolean;
};

/** Moves `month` back or forward by one `unit` within `monthRange`. */
export function PeriodArrows({
  unit,
  month,
  monthRange,
  onChange,
  title,
  isCompact,
}: PeriodArrowsProps) {
  const monthCount = unit === 'year' ? 12 : 1;
  const previousMonth = addMonths(month, -monthCount);
  const nextMonth = addMonths(month, monthCount);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={`Previous ${unit}`}
        disabled={previousMonth < monthRange.firstMonth}
        onPress={() => onChange(previousMonth)}
        style={isCompact && styles.compactArrow}
      />
      {title ? (
        <Text bold role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={`Next ${unit}`}
        disabled={nextMonth > monthRange.lastMonth}
        onPress={() => onChange(nextMonth)}
        style={isCompact && styles.compactArrow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  compactArrow: { width: 28, overflow: 'hidden' },
  title: { flex: 1, textAlign: 'center' },
});
