const LIGHT_PALETTE = {
  background: '#F5F5FB',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEDF7',
  border: '#E1E2EF',
  text: '#15162E',
  textSecondary: '#5F6280',
  primary: '#5450D6',
  primaryContainer: '#E7E6FC',
  onPrimary: '#FFFFFF',
  success: '#12733A',
  successContainer: '#DDF6E6',
  warning: '#8F5200',
  warningContainer: '#FDF0D2',
  error: '#C22525',
  errorContainer: '#FDE6E6',
  primaryButton: '#5450D6',
  secondaryButton: '#E7E6FC',
  secondaryButtonBorder: '#E7E6FC',
  onSecondaryButton: '#5450D6',
  star: '#C77700',
  // Each Category is also a colour name.
  sustained: '#5450D6',
  responseControl: '#0B7F77',
  consistency: '#A85F06',
  distractor: '#C23577',
  tracking: '#1270BD',
};

export type ColorName = keyof typeof LIGHT_PALETTE;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The `boxShadow` of a card. */
  cardShadow?: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: LIGHT_PALETTE,
  cardShadow: '0 4px 14px rgba(21, 22, 46, 0.06)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0E0F20',
    surface: '#191A30',
    surfaceVariant: '#24253F',
    border: '#2E3050',
    text: '#EEEEF9',
    textSecondary: '#A0A2C2',
    primary: '#9592FF',
    primaryContainer: '#2A2957',
    onPrimary: '#0E0F20',
    success: '#5BE08F',
    successContainer: '#143222',
    warning: '#FBC34A',
    warningContainer: '#392C10',
    error: '#FF8585',
    errorContainer: '#3D1719',
    primaryButton: '#9592FF',
    secondaryButton: '#2A2957',
    secondaryButtonBorder: '#2A2957',
    onSecondaryButton: '#9592FF',
    star: '#FBC34A',
    sustained: '#9592FF',
    responseControl: '#3FD6C6',
    consistency: '#FBC34A',
    distractor: '#FF86BC',
    tracking: '#5CBDFF',
  },
};

/** For content on the immersive gradient, in either appearance. */
export const immersiveTheme: Theme = {
  isDark: true,
  colors: {
    ...darkTheme.colors,
    background: '#090A18',
    surface: 'rgba(255, 255, 255, 0.06)',
    surfaceVariant: 'rgba(255, 255, 255, 0.1)',
    border: 'rgba(255, 255, 255, 0.12)',
    primaryButton: '#EEEEF9',
    secondaryButton: 'rgba(255, 255, 255, 0.06)',
    secondaryButtonBorder: 'rgba(255, 255, 255, 0.12)',
    onSecondaryButton: '#EEEEF9',
  },
};

/** For content on the hero card, whose gradient needs brighter text. */
export const heroTheme: Theme = {
  isDark: true,
  colors: {
    ...immersiveTheme.colors,
    surfaceVariant: 'rgba(255, 255, 255, 0.16)',
    text: '#FFFFFF',
    textSecondary: '#CFCFF5',
  },
};
