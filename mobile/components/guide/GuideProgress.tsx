import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { sizes, spacing, useTheme } from '@/theme';

type GuideProgressProps = { checkedCount: number; stepCount: number; onReset: () => void };

/** How many steps are checked, with a button that clears them. */
export function GuideProgress({ checkedCount, stepCount, onReset }: GuideProgressProps) {
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text bold variant="label" aria-live="polite">
          {describeProgress(checkedCount, stepCount)}
        </Text>
        <ProgressBar
          label="Steps done"
          value={checkedCount}
          max={stepCount}
          color={colors.success}
        />
      </View>
      {checkedCount > 0 && (
        <Button variant="link" label="Reset" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Start this guide again?"
        message="This clears the ticks on this device. Other people keep theirs."
        confirmLabel="Clear ticks"
        onConfirm={onReset}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

function describeProgress(checkedCount: number, stepCount: number): string {
  if (checkedCount === 0) return 'Tap a step to tick it off';
  return checkedCount === stepCount ? 'All done' : `${checkedCount} of ${stepCount} done`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  progress: { flex: 1, gap: 6 },
});
