export { getTintColor, getToneColors, logoColors, propertyColors } from './colors';
export type { Colors, Tone } from './colors';
export { centeredColumn, radius, sizes, spacing, typography } from './metrics';
export { useTheme } from './useTheme';
