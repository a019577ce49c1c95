import { Switch } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
};

/** A list row with the platform's switch. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
  accessibilityLabel = title,
}: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web reads activeThumbColor, which defaults to teal, while the switch is on.
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      control={
        <Switch
          aria-label={accessibilityLabel}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          {...thumbColors}
        />
      }
    />
  );
}
