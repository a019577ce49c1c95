import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getToneColors, typography, useTheme, type Tone } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Overrides `tone`, for text on a filled background. */
  color?: string;
  bold?: boolean;
};

/** Text in one of the theme's sizes and tones. */
export function Text({
  variant = 'body',
  tone = 'default',
  color,
  bold,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        typography[variant],
        { color: color ?? getToneColors(colors, tone).foreground },
        bold && styles.bold,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without `minWidth`, a browser widens text in a row to fit its longest word.
  text: { minWidth: 0 },
  bold: { fontWeight: '600' },
});
