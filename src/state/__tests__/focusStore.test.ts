import { ACTIVE_FOCUS_KEY, SESSIONS_KEY_PREFIX } from '@/data/storageKeys';
import { NOW } from '@test/builders';
import { advanceTime } from '@test/clock';
import { FOCUS_PLAN, launchFocusStore, launchRunningFocusStore, shiftMinutes } from '@test/focus';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function expectNoNotification({ notifier, liveCountdown }) {
  expect(notifier.scheduled.size).toBe(0);
  expect(liveCountdown.getDisplay()).toBeNull();
}

it.each([45, 90])('refuses %d minutes without Pro', async (plannedMin) => {
  const { getFocus } = await launchFocusStore();

  expect(getFocus().startFocus({ ...FOCUS_PLAN, plannedMin })).toBe('proRequired');
  expect(getFocus().activeFocus).toBeNull();
});

it('keeps paused time out of the focus time', async () => {
  const { getFocus, getSessions } = await launchRunningFocusStore();

  shiftMinutes(3);
  await getFocus().pauseFocus();
  shiftMinutes(5);
  await getFocus().resumeFocus();
  shiftMinutes(1);
  await getFocus().endFocus();

  expect(getSessions()).toMatchObject([{ result: { actualSec: 240, pausedSec: 300 } }]);
});

it('saves one session after two starts', async () => {
  const { services, getFocus, getSessions } = await launchFocusStore();

  getFocus().startFocus(FOCUS_PLAN);
  getFocus().startFocus(FOCUS_PLAN);
  await getFocus().endFocus();
  await advanceTime(0);

  expect(getSessions()).toMatchObject([{ id: 'generated-1' }]);
  expectNoNotification(services);
});

it('saves one completed session when End coincides with 00:00', async () => {
  const { services, getFocus, getSessions } = await launchRunningFocusStore();
  shiftMinutes(25);

  await Promise.all([getFocus().endFocus(), getFocus().syncFocus()]);

  expect(getSessions()).toMatchObject([{ status: 'completed', result: { actualSec: 1500 } }]);
  expectNoNotification(services);
});

it('completes the session when Pause arrives after 00:00', async () => {
  const { getFocus, getSessions } = await launchRunningFocusStore();
  shiftMinutes(25);

  await getFocus().pauseFocus();

  expect(getSessions()).toMatchObject([{ status: 'completed' }]);
});

it('removes the active record after it writes the session', async () => {
  const { services, getFocus } = await launchRunningFocusStore();
  services.storage.writtenKeys.length = 0;

  await getFocus().endFocus();

  expect(services.storage.writtenKeys).toEqual(['fovea:sessions:2027-01', 'fovea:activeFocus']);
});

it('keeps the record of a session that starts while the previous one is being saved', async () => {
  const { services, getFocus } = await launchRunningFocusStore();

  void getFocus().endFocus();
  getFocus().startFocus({ ...FOCUS_PLAN, taskName: 'Second' });
  await advanceTime(0);

  expect(JSON.parse(services.storage.values.get(ACTIVE_FOCUS_KEY)).taskName).toBe('Second');
});

it('leaves no trace of a discarded session', async () => {
  const { services, getFocus, getSessions } = await launchRunningFocusStore();

  await getFocus().discardFocus();

  expect(getSessions()).toEqual([]);
  expect(services.storage.values.has(ACTIVE_FOCUS_KEY)).toBe(false);
  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
  expectNoNotification(services);
});

describe('after a kill', () => {
  it('saves the session once across two launches', async () => {
    const { services } = await launchRunningFocusStore();
    shiftMinutes(7);
    await launchFocusStore(services);
    shiftMinutes(7);

    const { getSessions } = await launchFocusStore(services);

    expect(getSessions()).toMatchObject([{ status: 'ended_early', result: { actualSec: 420 } }]);
    expectNoNotification(services);
  });

  it('credits no time that passed while paused', async () => {
    const { services, getFocus } = await launchRunningFocusStore();
    shiftMinutes(3);
    await getFocus().pauseFocus();
    shiftMinutes(60);

    const { getSessions } = await launchFocusStore(services);

    expect(getSessions()).toMatchObject([{ result: { actualSec: 180 } }]);
  });

  it('only removes the record of a session that was already saved', async () => {
    const { services, getFocus } = await launchRunningFocusStore();
    const activeRecord = services.storage.values.get(ACTIVE_FOCUS_KEY);
    shiftMinutes(25);
    await getFocus().syncFocus();
    services.storage.values.set(ACTIVE_FOCUS_KEY, activeRecord);

    const { getSessions } = await launchFocusStore(services);

    expect(getSessions()).toMatchObject([{ status: 'completed' }]);
    expect(services.storage.values.has(ACTIVE_FOCUS_KEY)).toBe(false);
  });

  it('recovers the focus time of an ended session whose write had failed', async () => {
    const { services, getFocus } = await launchRunningFocusStore();
    services.storage.shouldFailWrite = (key) => key.startsWith(SESSIONS_KEY_PREFIX);
    shiftMinutes(4);
    await getFocus().endFocus();
    services.storage.shouldFailWrite = () => false;
    shiftMinutes(60);

    const { getSessions } = await launchFocusStore(services);

    expect(getSessions()).toMatchObject([{ result: { actualSec: 240 } }]);
  });
});
