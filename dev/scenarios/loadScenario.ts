import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/storage/storage';
import { seedStorage, type SeedData } from '@test/seedStorage';

const SCENARIOS: Record<string, (now: Date) => SeedData> = {
  'fresh-install': () => ({ settings: { onboarded: false } }),
  'no-results': () => ({}),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Returns a storage that holds only the data of the scenario `name`. */
export async function loadScenario(name: string): Promise<KeyValueStorage> {
  const createSeedData = SCENARIOS[name];
  if (!createSeedData) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}, received "${name}"`,
    );
  }
  await AsyncStorage.clear();
  await seedStorage(AsyncStorage, createSeedData(new Date()));
  return AsyncStorage;
}
