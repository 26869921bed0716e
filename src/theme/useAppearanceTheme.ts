import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/state/StoresContext';

import { darkTheme, lightTheme, type Theme } from './themes';

/** Returns the theme that the appearance setting selects. */
export function useAppearanceTheme(): Theme {
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
