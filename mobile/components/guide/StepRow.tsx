import { StyleSheet, View } from 'react-native';

import { ORDER_MARKER_SIZE, OrderMarker } from '@/components/ui/OrderMarker';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { GuideStep } from '@/services/api/generated';
import { spacing } from '@/theme';

import { StepPhoto } from './StepPhoto';

type StepRowProps = {
  step: GuideStep;
  stepNumber: number;
  isChecked: boolean;
  onToggle: () => void;
  onOpenPhoto: (photoKey: string) => void;
};

/** A numbered step that acts as a checkbox, with its photo below. */
export function StepRow({ step, stepNumber, isChecked, onToggle, onOpenPhoto }: StepRowProps) {
  const { text, photoKey } = step;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={`Step ${stepNumber}: ${text}`}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.row}
      >
        <OrderMarker
          content={isChecked ? 'checkmark' : stepNumber}
          tone={isChecked ? 'success' : 'primary'}
        />
        <Text tone={isChecked ? 'muted' : 'default'} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {photoKey && (
        <Touchable
          aria-label={`Open photo for step ${stepNumber}`}
          onPress={() => onOpenPhoto(photoKey)}
          style={styles.photoButton}
        >
          <StepPhoto storageKey={photoKey} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, alignSelf: 'center' },
  photoButton: {
    maxWidth: 360,
    marginLeft: ORDER_MARKER_SIZE + spacing.md,
    marginBottom: spacing.lg,
  },
});
