export {
  getIconColor,
  getTintColor,
  getToneColors,
  logoColors,
  photoColors,
  printColors,
  propertyColors,
  weatherColors,
} from './colors';
export type { Colors, Tone } from './colors';
export { centeredColumn, radius, sizes, spacing, typography } from './metrics';
export { SchemeOverrideContext, useTheme } from './useTheme';
