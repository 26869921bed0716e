import { CATEGORIES } from '@/domain/category';

import { darkTheme, lightTheme } from '../themes';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const value = parseInt(hexChannel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textSecondary', 'primary', 'error'],
  surface: ['text', 'textSecondary', 'primary', 'error', 'success', 'warning', ...CATEGORIES],
  surfaceVariant: ['text', 'textSecondary'],
  primaryContainer: ['text', 'textSecondary', 'primary'],
  successContainer: ['text', 'success'],
  warningContainer: ['text', 'warning'],
  errorContainer: ['text', 'error'],
  primaryButton: ['onPrimary'],
  secondaryButton: ['onSecondaryButton'],
  error: ['onPrimary'],
};

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_name, colors) => {
  it.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
    'gives text on %s a contrast of at least 4.5',
    (background, textColors) => {
      const hasLowContrast = (name) => getContrastRatio(colors[name], colors[background]) < 4.5;

      expect(textColors.filter(hasLowContrast)).toEqual([]);
    },
  );
});
