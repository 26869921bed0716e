import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/storage/storage';
import { seedStorage, type SeedData } from '@test/seedStorage';
import { createFakeStorage } from '@test/storage.fake';

import {
  createFirstResultHistory,
  createInvalidOnlyHistory,
  createRetestOpenHistory,
} from './firstWeeks';
import { generateHistory } from './generateHistory';
import { createThreeMonthsHistory } from './threeMonths';

interface Scenario {
  createSeedData: (now: Date) => SeedData;
  /** For data beyond the 5 MB that a browser stores. It does not survive a reload. */
  isInMemory?: boolean;
}

const SCENARIOS: Record<string, Scenario> = {
  'fresh-install': { createSeedData: () => ({ settings: { onboarded: false } }) },
  'no-results': { createSeedData: () => ({}) },
  'invalid-only': { createSeedData: createInvalidOnlyHistory },
  'first-result': { createSeedData: createFirstResultHistory },
  'retest-open': { createSeedData: createRetestOpenHistory },
  'three-months': { createSeedData: createThreeMonthsHistory },
  'thousand-sessions': { createSeedData: (now) => generateHistory(1000, now), isInMemory: true },
  'ten-thousand-sessions': {
    createSeedData: (now) => generateHistory(10_000, now),
    isInMemory: true,
  },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Returns a storage that holds only the data of the scenario `name`. */
export async function loadScenario(name: string): Promise<KeyValueStorage> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}, received "${name}"`,
    );
  }
  await AsyncStorage.clear();
  const storage = scenario.isInMemory ? createFakeStorage() : AsyncStorage;
  await seedStorage(storage, scenario.createSeedData(new Date()));
  return storage;
}
