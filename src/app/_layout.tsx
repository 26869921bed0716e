import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LaunchGate } from '@/components/LaunchGate';
import { RootStack } from '@/components/RootStack';
import { DateFormatterProvider } from '@/hooks/DateFormatterProvider';
import { ReduceMotionProvider } from '@/hooks/ReduceMotionProvider';
import { StoresProvider } from '@/hooks/StoresProvider';

export { ErrorBoundary } from '@/components/ErrorBoundary';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <StoresProvider>
        <ReduceMotionProvider>
          <DateFormatterProvider>
            <LaunchGate>
              <RootStack />
            </LaunchGate>
          </DateFormatterProvider>
        </ReduceMotionProvider>
      </StoresProvider>
    </GestureHandlerRootView>
  );
}
