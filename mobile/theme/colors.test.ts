import { darkColors, getToneColors, lightColors, propertyColors, type Tone } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES: Tone[] = ['default', 'muted', 'primary', 'success', 'warning', 'danger'];

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectContrast(foreground: string, background: string) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe.each([
  { scheme: 'light', colors: lightColors },
  { scheme: 'dark', colors: darkColors },
])('text contrast in the $scheme theme', ({ colors }) => {
  test.each(TONES)('the %s tone on the page, a card and its tint', (tone) => {
    const { foreground, background } = getToneColors(colors, tone);

    expectContrast(foreground, colors.background);
    expectContrast(foreground, colors.surface);
    expectContrast(foreground, background);
  });

  test('a primary button', () => {
    expectContrast(colors.onPrimary, colors.primary);
  });

  test.each(propertyColors)('the property color $label', ({ value }) => {
    expectContrast(colors.onProperty, value);
  });
});
