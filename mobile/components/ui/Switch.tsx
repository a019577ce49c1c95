import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/theme';

type SwitchProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The platform's switch in the theme's colors. `label` is only its accessible name. */
export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  // react-native-web reads activeThumbColor, which defaults to teal, while the switch is on.
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <NativeSwitch
      accessible
      accessibilityLabel={label}
      accessibilityState={{ disabled }}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      {...thumbColors}
    />
  );
}
