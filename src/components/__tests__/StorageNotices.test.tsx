import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, readStoredData, restartApp } from '@test/app';
import { buildAssessmentSession, buildTrials } from '@test/builders';
import { createFakeServices } from '@test/services.fake';

const changeSetting = () => pressControl('switch', 'Weekly re-test reminder');

describe('a failed write', () => {
  async function failWrite() {
    const { services } = await launchApp({ url: '/settings' });
    services.storage.failWritesAfter(0);
    await changeSetting();
    services.storage.clearFaults();
    return services;
  }

  it('is reported', async () => {
    await failWrite();

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  it('is stored by "Save again"', async () => {
    const services = await failWrite();

    await pressButton('Save again');

    expect((await readStoredData(services)).settings.weeklyReminder).toBe(true);
  });

  it('asks for a restart when an earlier read has dropped a key', async () => {
    const { services } = await launchApp({
      url: '/settings',
      sessions: [buildAssessmentSession({ id: 'baseline' })],
      trialsBySessionId: new Map([['baseline', buildTrials(2)]]),
    });
    services.storage.dropKeyOnRead('fovea:trials:baseline');
    await pressButton('Back up or restore');
    await pressButton('Create backup');
    await pressButton('Back');

    await changeSetting();

    expect(screen.getByText('Close and reopen Fovea')).toBeOnTheScreen();
  });
});

describe('a corrupt value', () => {
  function launchWithCorruptMonth() {
    const services = createFakeServices();
    services.storage.values.set('fovea:sessions:2026-12', '[{"kind":');
    return launchApp({ url: '/settings', services });
  }

  it('is reported again at the next launch while it is unacknowledged', async () => {
    const { services } = await launchWithCorruptMonth();

    await restartApp(services, '/settings');

    expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  });

  it('is not reported at a launch after "Got it"', async () => {
    const { services } = await launchWithCorruptMonth();
    await pressButton('Got it');

    await restartApp(services, '/settings');

    expect(screen.queryByText('Some saved data was damaged')).not.toBeOnTheScreen();
  });
});
