import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { getToneColors, useTheme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
};

/** Loads the icon font at start. The first icon would load it later, and not handle a failure. */
export function useIconFont(): void {
  useFonts(Ionicons.font);
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColors(colors, tone).foreground}
    />
  );
}
