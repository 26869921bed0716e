import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/components/useStackOptions';
import { useFocusCompletion } from '@/features/focus/useFocusCompletion';
import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';
import { useReloadOnTimeZoneChange } from '@/hooks/useReloadOnTimeZoneChange';
import { useSettingsStore } from '@/state/StoresContext';

// A boundary below the providers keeps the stores, and so a running focus session, after an error.
export { ErrorBoundary } from '@/components/ErrorBoundary';

/** Puts the tabs under a screen that a link opens, so that closing it leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const onboarded = useSettingsStore((state) => state.settings.onboarded);
  const stackOptions = useStackOptions();
  useNotificationNavigation();
  useFocusCompletion();
  useReloadOnTimeZoneChange();

  if (!onboarded) return <Redirect href="/onboarding" />;
  return <Stack screenOptions={stackOptions} />;
}
