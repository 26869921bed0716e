import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { loadStores } from '@/state/lifecycle';
import type { StorageFailure } from '@/state/storageStore';
import { useStorageStore, useStores } from '@/state/StoresContext';
import { FONT_SOURCES } from '@/theme/fonts';
import { ThemeContext } from '@/theme/ThemeContext';
import { useAppearanceTheme } from '@/theme/useAppearanceTheme';

import { FailureScreen } from './FailureScreen';
import type { MessageProps } from './Message';

const FAILURE_MESSAGES: Record<StorageFailure, MessageProps> = {
  retryable: {
    icon: 'file-tray-outline',
    title: 'Couldn’t open your data',
    body: 'Fovea couldn’t read this phone’s storage. Nothing has been changed or deleted.',
  },
  restartRequired: {
    icon: 'refresh',
    title: 'Close and reopen Fovea',
    body: 'Part of your data still can’t be read. Close the app fully, then open it again. Nothing has been changed or deleted.',
  },
  newerSchema: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Fovea',
    body: 'Your data was saved by a newer version. It’s untouched, and will open once you update the app.',
  },
};

/** Keeps the splash screen until fonts and stored data have loaded, then renders `children`. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const stores = useStores();
  const theme = useAppearanceTheme();
  const isLoaded = useStorageStore((state) => state.isLoaded);
  const loadFailure = useStorageStore((state) => state.loadFailure);
  // After a font error the app stays usable in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSettled = (areFontsLoaded || fontError !== null) && (isLoaded || loadFailure !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (loadFailure) {
    return (
      <FailureScreen
        {...FAILURE_MESSAGES[loadFailure]}
        onRetry={loadFailure === 'retryable' ? () => void loadStores(stores) : undefined}
      />
    );
  }
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
