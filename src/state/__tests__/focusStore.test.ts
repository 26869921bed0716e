import { ACTIVE_FOCUS_KEY, SESSIONS_KEY_PREFIX } from '@/data/storageKeys';
import { FOCUS_PLAN } from '@test/builders';
import { advanceTime, shiftMinutes } from '@test/clock';
import { launchRunningFocus, launchStores, relaunchStores } from '@test/stores';

function expectNoNotification({ notifier, liveCountdown }) {
  expect(notifier.scheduled.size).toBe(0);
  expect(liveCountdown.getDisplay()).toBeNull();
}

it.each([45, 90])('refuses %d minutes without Pro', async (plannedMin) => {
  const { getFocusState } = await launchStores();

  expect(getFocusState().startFocus({ ...FOCUS_PLAN, plannedMin })).toBe('proRequired');
  expect(getFocusState().activeFocus).toBeNull();
});

it('keeps paused time out of the focus time', async () => {
  const { getFocusState, getSessions } = await launchRunningFocus();

  shiftMinutes(3);
  await getFocusState().pauseFocus();
  shiftMinutes(5);
  await getFocusState().resumeFocus();
  shiftMinutes(1);
  await getFocusState().endFocus();

  expect(getSessions()).toMatchObject([{ result: { actualSec: 240, pausedSec: 300 } }]);
});

describe('End after two starts', () => {
  async function endAfterTwoStarts() {
    const app = await launchStores();
    app.getFocusState().startFocus(FOCUS_PLAN);
    app.getFocusState().startFocus(FOCUS_PLAN);
    await app.getFocusState().endFocus();
    await advanceTime(0);
    return app;
  }

  it('saves only the first session', async () => {
    const { getSessions } = await endAfterTwoStarts();

    expect(getSessions()).toMatchObject([{ id: 'generated-1' }]);
  });

  it('leaves no notification', async () => {
    expectNoNotification((await endAfterTwoStarts()).services);
  });
});

describe('End that coincides with 00:00', () => {
  async function endAtEndTime() {
    const app = await launchRunningFocus();
    shiftMinutes(25);
    await Promise.all([app.getFocusState().endFocus(), app.getFocusState().syncFocus()]);
    return app;
  }

  it('saves one completed session', async () => {
    const { getSessions } = await endAtEndTime();

    expect(getSessions()).toMatchObject([{ status: 'completed', result: { actualSec: 1500 } }]);
  });

  it('leaves no notification', async () => {
    expectNoNotification((await endAtEndTime()).services);
  });
});

it('completes the session when Pause arrives after 00:00', async () => {
  const { getFocusState, getSessions } = await launchRunningFocus();
  shiftMinutes(25);

  await getFocusState().pauseFocus();

  expect(getSessions()).toMatchObject([{ status: 'completed' }]);
});

it('removes the active record after it writes the session', async () => {
  const { services, getFocusState } = await launchRunningFocus();
  services.storage.writtenKeys.length = 0;

  await getFocusState().endFocus();

  expect(services.storage.writtenKeys).toEqual(['fovea:sessions:2027-01', 'fovea:activeFocus']);
});

it('keeps the record of a session that starts while the previous one is being saved', async () => {
  const { services, getFocusState } = await launchRunningFocus();

  void getFocusState().endFocus();
  getFocusState().startFocus({ ...FOCUS_PLAN, taskName: 'Second' });
  await advanceTime(0);

  expect(JSON.parse(services.storage.values.get(ACTIVE_FOCUS_KEY)).taskName).toBe('Second');
});

it('leaves no trace of a discarded session', async () => {
  const { services, getFocusState, getSessions } = await launchRunningFocus();

  await getFocusState().discardFocus();

  expect(getSessions()).toEqual([]);
  expect(services.storage.values.has(ACTIVE_FOCUS_KEY)).toBe(false);
  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
  expectNoNotification(services);
});

describe('after a kill', () => {
  it('saves the session once across two launches', async () => {
    const { services } = await launchRunningFocus();
    shiftMinutes(7);
    await relaunchStores(services);
    shiftMinutes(7);

    const { getSessions } = await relaunchStores(services);

    expect(getSessions()).toMatchObject([{ status: 'ended_early', result: { actualSec: 420 } }]);
  });

  it('cancels the leftover notifications', async () => {
    const { services } = await launchRunningFocus();
    shiftMinutes(7);

    await relaunchStores(services);

    expectNoNotification(services);
  });

  it('credits no time that passed while paused', async () => {
    const { services, getFocusState } = await launchRunningFocus();
    shiftMinutes(3);
    await getFocusState().pauseFocus();
    shiftMinutes(60);

    const { getSessions } = await relaunchStores(services);

    expect(getSessions()).toMatchObject([{ result: { actualSec: 180 } }]);
  });

  it('only removes the record of a session that was already saved', async () => {
    const { services, getFocusState } = await launchRunningFocus();
    const activeRecord = services.storage.values.get(ACTIVE_FOCUS_KEY);
    shiftMinutes(25);
    await getFocusState().syncFocus();
    services.storage.values.set(ACTIVE_FOCUS_KEY, activeRecord);

    const { getSessions } = await relaunchStores(services);

    expect(getSessions()).toMatchObject([{ status: 'completed' }]);
    expect(services.storage.values.has(ACTIVE_FOCUS_KEY)).toBe(false);
  });

  it('recovers the focus time of an ended session whose write had failed', async () => {
    const { services, getFocusState } = await launchRunningFocus();
    services.storage.shouldFailWrite = (key) => key.startsWith(SESSIONS_KEY_PREFIX);
    shiftMinutes(4);
    await getFocusState().endFocus();
    services.storage.shouldFailWrite = () => false;
    shiftMinutes(60);

    const { getSessions } = await relaunchStores(services);

    expect(getSessions()).toMatchObject([{ result: { actualSec: 240 } }]);
  });
});
