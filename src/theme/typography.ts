import type { TextStyle } from 'react-native';

/** One family for each weight, because Android cannot select a loaded font by `fontWeight`. */
export const fontFamilies = {
  light: 'Manrope_300Light',
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

const { light, medium, bold, extraBold } = fontFamilies;

export const textStyles = {
  clock: { fontFamily: light, fontSize: 72, lineHeight: 88 },
  scoreLarge: { fontFamily: extraBold, fontSize: 76, lineHeight: 90, letterSpacing: -2.5 },
  scoreMedium: { fontFamily: extraBold, fontSize: 54, lineHeight: 66, letterSpacing: -1.5 },
  score: { fontFamily: extraBold, fontSize: 42, lineHeight: 52, letterSpacing: -1 },
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  subtitle: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  bodySmall: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  labelSmall: { fontFamily: bold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 42;

/** Body text follows the system text size to 200%. Text that is already large grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize));
}
