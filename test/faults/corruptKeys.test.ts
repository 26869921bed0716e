import { buildAssessmentSession, buildDrillSession, buildTrials } from '../builders';
import { getSessionsAfterRelaunch, launchStores, relaunchStores } from '../stores';
import { getSessionIds } from '../userData';

const KEYS = [
  'fovea:schemaVersion',
  'fovea:sessions:2027-01',
  'fovea:trials:baseline',
  'fovea:settings',
  'fovea:entitlement',
  'fovea:activeFocus',
];
const CORRUPT_VALUES = ['', '[{"kind":"dri', 'null', '[{"unknown":1}]'];

/** Launches with one session in November and `value` at `key`, and reads that session's trials. */
async function launchWithValue(key, value) {
  const { services } = await launchStores({
    sessions: [buildAssessmentSession({ id: 'baseline', daysAgo: 45 })],
    trialsBySessionId: new Map([['baseline', buildTrials(2)]]),
  });
  services.storage.values.set(key, value);
  const app = await relaunchStores(services);
  await app.getSessionState().loadTrials('baseline');
  return app;
}

function getCorruptCopies({ values }, key) {
  const copyKeyPattern = new RegExp(`^fovea:corrupt:\\d+:${key}$`);
  return [...values].filter(([copyKey]) => copyKeyPattern.test(copyKey)).map(([, value]) => value);
}

async function loadSessionIds(services) {
  return getSessionIds(await getSessionsAfterRelaunch(services));
}

describe.each(KEYS)('the key %s', (key) => {
  describe.each(CORRUPT_VALUES)("with the value '%s'", (value) => {
    it('is reported as corrupt', async () => {
      const app = await launchWithValue(key, value);

      expect(app.getStorageState().hasCorruptValues).toBe(true);
    });

    it('loses neither an earlier session nor the next one', async () => {
      const app = await launchWithValue(key, value);

      await app.getSessionState().saveSession(buildDrillSession({ id: 'next' }));

      expect(await loadSessionIds(app.services)).toEqual(['baseline', 'next']);
    });

    it('has one copy after the repair', async () => {
      const app = await launchWithValue(key, value);

      await app.getStorageState().acknowledgeCorruptValues();

      expect(getCorruptCopies(app.services.storage, key)).toEqual([value]);
    });
  });
});

it('keeps the readable sessions of a partly corrupt month through the next save', async () => {
  const month = [buildDrillSession({ accuracy: 7 }), buildDrillSession({ id: 'readable' })];
  const app = await launchWithValue('fovea:sessions:2027-01', JSON.stringify(month));

  await app.getSessionState().saveSession(buildDrillSession({ id: 'next' }));

  expect(await loadSessionIds(app.services)).toEqual(['baseline', 'readable', 'next']);
});
