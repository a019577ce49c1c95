export const lightColors = {
  background: '#f5f5f5',
  surface: '#ffffff',
  text: '#1c1c1e',
  textMuted: '#666666',
  border: '#e0e0e0',
  inputBorder: '#8a8a8e',
  primary: '#0066d6',
  onPrimary: '#ffffff',
  primaryTint: '#e5f0fb',
  success: '#1e7b34',
  successTint: '#e8f5eb',
  danger: '#d70015',
  dangerTint: '#fdecee',
  warning: '#a85400',
  warningTint: '#fff4e5',
  /** Text and icons on any of `propertyColors`. */
  onProperty: '#ffffff',
  switchThumb: '#ffffff',
  backdrop: '#00000066',
  shadow: '#0000000f',
  accentBlue: '#2563eb',
  accentGreen: '#047857',
  accentOrange: '#b45309',
  accentPurple: '#7c3aed',
  accentPink: '#be185d',
  accentTeal: '#0e7490',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#000000',
  surface: '#1c1c1e',
  text: '#ffffff',
  textMuted: '#98989d',
  border: '#38383a',
  inputBorder: '#7c7c80',
  primary: '#409cff',
  onPrimary: '#000000',
  primaryTint: '#14293f',
  success: '#30d158',
  successTint: '#12301b',
  danger: '#ff6961',
  dangerTint: '#3a1a1a',
  warning: '#ff9f0a',
  warningTint: '#38280d',
  onProperty: '#ffffff',
  switchThumb: '#ffffff',
  backdrop: '#000000b3',
  shadow: '#00000000',
  accentBlue: '#60a5fa',
  accentGreen: '#34d399',
  accentOrange: '#fb923c',
  accentPurple: '#a78bfa',
  accentPink: '#f472b6',
  accentTeal: '#2dd4bf',
};

export const logoColors = { background: '#0066d6', roof: '#ffffff', accent: '#ffd166' };

/** For what is drawn on or around a photo, which looks the same in both themes. */
export const photoColors = { background: '#000000', scrim: '#00000099', onScrim: '#ffffff' };

/** For the door sign, which is on paper in both themes. */
export const printColors = {
  paper: lightColors.surface,
  ink: lightColors.text,
  inkMuted: lightColors.textMuted,
  accent: lightColors.primary,
};

/** For weather icons and charts in both themes, and never for text. */
export const weatherColors = {
  sun: '#f59e0b',
  moon: '#818cf8',
  cloud: '#6482a4',
  temperature: '#f26a10',
  precipitation: '#3b82f6',
  windSpeed: '#10a596',
  humidity: '#8b5cf6',
};

export const propertyColors = [
  { value: '#2563eb', valueOnDark: '#60a5fa', label: 'Blue' },
  { value: '#047857', valueOnDark: '#34d399', label: 'Green' },
  { value: '#c2410c', valueOnDark: '#fb923c', label: 'Orange' },
  { value: '#9333ea', valueOnDark: '#c084fc', label: 'Purple' },
  { value: '#db2777', valueOnDark: '#f472b6', label: 'Pink' },
  { value: '#0e7490', valueOnDark: '#22d3ee', label: 'Teal' },
  { value: '#4d7c0f', valueOnDark: '#a3e635', label: 'Olive' },
  { value: '#dc2626', valueOnDark: '#f87171', label: 'Red' },
] as const;

export type Tone = 'default' | 'muted' | 'primary' | 'success' | 'warning' | 'danger';

/** Returns the foreground color of `tone` and a background on which it has a contrast of 4.5:1. */
export function getToneColors(colors: Colors, tone: Tone) {
  switch (tone) {
    case 'default':
      return { foreground: colors.text, background: colors.background };
    case 'muted':
      return { foreground: colors.textMuted, background: colors.background };
    default:
      return { foreground: colors[tone], background: colors[`${tone}Tint`] };
  }
}

/** Returns `hexColor` (`#rrggbb`) at 14% opacity, as a background for an icon of that color. */
export function getTintColor(hexColor: string) {
  return `${hexColor}24`;
}

/** Returns `color`, or its lighter form if it is a property color on a dark surface. */
export function getIconColor(color: string, scheme: 'light' | 'dark') {
  if (scheme === 'light') return color;
  return propertyColors.find(({ value }) => value === color)?.valueOnDark ?? color;
}
