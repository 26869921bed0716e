import { useEffect, useState, type ReactNode } from 'react';
import { Linking, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';

import { createDevServices, type DevServices } from './devServices';
import { DevPanel } from './panel/DevPanel';

async function getLaunchParameters(): Promise<URLSearchParams> {
  const url = await Linking.getInitialURL();
  return url === null ? new URLSearchParams() : new URL(url).searchParams;
}

export function DevApp(): ReactNode {
  const [services, setServices] = useState<DevServices | null>(null);
  const [launchError, setLaunchError] = useState<Error | null>(null);

  useEffect(() => {
    getLaunchParameters().then(createDevServices).then(setServices, setLaunchError);
  }, []);

  function relaunchWithScenario(scenario: string): void {
    setServices(null);
    createDevServices(new URLSearchParams({ scenario })).then(setServices, setLaunchError);
  }

  if (launchError) return <Text>{launchError.message}</Text>;
  if (!services) return null;
  return (
    <SafeAreaProvider>
      <AppRoot services={services} />
      <DevPanel services={services} onSelectScenario={relaunchWithScenario} />
    </SafeAreaProvider>
  );
}
