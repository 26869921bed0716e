import { advanceTime, shiftMinutes } from '@test/clock';
import { createFakeServices } from '@test/services.fake';
import { launchRunningFocus, launchStores } from '@test/stores';

describe('the alert', () => {
  it('requests no permission before the first session', async () => {
    const { services } = await launchStores();

    expect(services.notifier.permission).toBe('undetermined');
  });

  it('is scheduled for the end time', async () => {
    const { services } = await launchRunningFocus();

    expect(services.notifier.scheduled.get('focusEnd')).toEqual({
      time: new Date(2027, 0, 9, 10, 6),
      repeat: 'none',
      text: { title: 'Draft the summary', body: '25 minutes of focus, done.' },
    });
  });

  it('is cancelled by a pause', async () => {
    const { services, getFocusState } = await launchRunningFocus();

    await getFocusState().pauseFocus();

    expect(services.notifier.scheduled.has('focusEnd')).toBe(false);
  });

  it('moves by 2 minutes after a 2-minute pause', async () => {
    const { services, getFocusState } = await launchRunningFocus();

    await getFocusState().pauseFocus();
    shiftMinutes(2);
    await getFocusState().resumeFocus();

    expect(services.notifier.scheduled.get('focusEnd').time).toEqual(new Date(2027, 0, 9, 10, 8));
  });

  describe('once a refused permission is granted in the system settings', () => {
    async function grantRefusedPermission() {
      const services = createFakeServices();
      services.notifier.promptResult = 'denied';
      const app = await launchRunningFocus(services);
      services.notifier.permission = 'granted';
      await app.getFocusState().syncFocus();
      return app;
    }

    it('is scheduled', async () => {
      const { services } = await grantRefusedPermission();

      expect(services.notifier.scheduled.has('focusEnd')).toBe(true);
    });

    it('is no longer reported as failed', async () => {
      const { getFocusState } = await grantRefusedPermission();

      expect(getFocusState().alertFailure).toBeNull();
    });
  });
});

describe('the lock-screen countdown', () => {
  it('stops during a pause', async () => {
    const { services, getFocusState } = await launchRunningFocus();
    shiftMinutes(3);

    await getFocusState().pauseFocus();
    shiftMinutes(5);

    expect(services.liveCountdown.getDisplay()).toMatchObject({
      remainingSec: 1320,
      isPaused: true,
    });
  });

  it('continues after a resume', async () => {
    const { services, getFocusState } = await launchRunningFocus();
    await getFocusState().pauseFocus();
    shiftMinutes(5);

    await getFocusState().resumeFocus();
    shiftMinutes(1);

    expect(services.liveCountdown.getDisplay()).toMatchObject({
      remainingSec: 1440,
      isPaused: false,
    });
  });

  it('does not wait for the permission prompt', async () => {
    const services = createFakeServices();
    services.notifier.requestPermission = () => new Promise(() => undefined);

    await launchRunningFocus(services);

    expect(services.liveCountdown.getDisplay()).toMatchObject({ remainingSec: 1500 });
  });

  it('is removed when the session ends during a slow post', async () => {
    const services = createFakeServices();
    const { show } = services.liveCountdown;
    services.liveCountdown.show = async (taskName, countdown) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await show(taskName, countdown);
    };
    const { getFocusState } = await launchRunningFocus(services);

    void getFocusState().endFocus();
    await advanceTime(500);

    expect(services.liveCountdown.updates.map(({ type }) => type)).toEqual(['show', 'cancel']);
  });
});
