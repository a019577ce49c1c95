import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { fillWindows, type PickingSchedule } from '@/utils/pickingSchedule';

const MAX_DAYS_PER_WINDOW = 60;

type WindowFillCardProps = {
  /** Must have at least one picking group. */
  schedule: PickingSchedule;
  onChange: (schedule: PickingSchedule) => void;
};

/** Sets every window at once, from a first start and a length. */
export function WindowFillCard({ schedule, onChange }: WindowFillCardProps) {
  const firstStart = schedule.pickingGroups[0].windowStart;
  return (
    <>
      <SectionHeader title="Turn dates" />
      <Card style={styles.card}>
        <DateTimeField
          label="First turn opens"
          value={firstStart}
          onChange={(nextStart) => onChange(fillWindows(schedule, nextStart))}
        />
        <Stepper
          label="Days per turn"
          min={1}
          max={MAX_DAYS_PER_WINDOW}
          value={schedule.daysPerWindow}
          onChange={(daysPerWindow) =>
            onChange(fillWindows({ ...schedule, daysPerWindow }, firstStart))
          }
        />
        <Text variant="label" tone="muted">
          These set the dates of every turn. Tap a group to change only its own.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
