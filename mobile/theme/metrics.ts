import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 8, card: 12, dialog: 16, chip: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 52,
  dialogWidth: 440,
  contentWidth: 720,
  wideContentWidth: 1080,
  wideBreakpoint: 768,
} as const;

export const typography = {
  brand: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Centers a block at the maximum content width. */
export const centeredColumn = {
  width: '100%',
  maxWidth: sizes.contentWidth,
  alignSelf: 'center',
} as const satisfies ViewStyle;
