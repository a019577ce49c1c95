import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { propertyColors, radius, sizes, useTheme } from '@/theme';

type ColorFieldProps = { value: string; onChange: (color: string) => void; error?: string };

/** Selects a property's color from round swatches. */
export function ColorField({ value, onChange, error }: ColorFieldProps) {
  const { colors } = useTheme();
  return (
    <Field label="Colour" hint="Marks this property’s stays on the calendar." error={error}>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {propertyColors.map(({ value: color, label }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.target, color === value && [styles.ring, { borderColor: color }]]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" color={colors.onProperty} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { ...circle, width: sizes.touchTarget, height: sizes.touchTarget },
  ring: { borderWidth: 2 },
  swatch: { ...circle, width: 34, height: 34 },
});
