import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';
import { createFakeLiveCountdown, type FakeLiveCountdown } from '@test/liveCountdown.fake';
import { createFakeNotifier, type FakeNotifier } from '@test/notifier.fake';

import { createDevAmbiencePlayer } from './ambiencePlayer.dev';
import { createDevBilling } from './billing.dev';
import type { FakeBilling } from './billing.fake';
import { createDevFilePicker } from './filePicker.dev';
import { loadScenario } from './scenarios/loadScenario';
import { createDevSharing } from './sharing.dev';
import { applyStorageFault } from './storageFaults';

export interface DevServices extends Services {
  billing: FakeBilling;
  notifier: FakeNotifier;
  liveCountdown: FakeLiveCountdown;
}

/** Creates the stand-ins that the launch `parameters` describe. See docs/development.md. */
export async function createDevServices(parameters: URLSearchParams): Promise<DevServices> {
  const scenarioName = parameters.get('scenario');
  const storage = scenarioName === null ? AsyncStorage : await loadScenario(scenarioName);
  const notifier = createFakeNotifier();
  if (parameters.get('notifications') === 'denied') notifier.promptResult = 'denied';

  return {
    storage: await applyStorageFault(storage, parameters.get('storage')),
    billing: createDevBilling(parameters),
    notifier,
    liveCountdown: createFakeLiveCountdown(),
    ambiencePlayer: createDevAmbiencePlayer(),
    sharing: createDevSharing(),
    filePicker: createDevFilePicker(),
    createId: randomUUID,
  };
}
