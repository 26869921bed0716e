import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from '@test/app';
import { buildFocusSession } from '@test/builders';
import { shiftMinutes } from '@test/clock';
import { hasCrossfade, hasMovement, hasScaledUp, sampleCompanion } from '@test/companion';
import { setReduceMotion } from '@test/device';
import { submitFocusSetup } from '@test/focus';

/** Focuses for 20 minutes, which adds 2 to the clarity, and returns to Home. */
async function finishFocusSession() {
  await openTab('Focus');
  await submitFocusSetup();
  shiftMinutes(20);
  await pressButton('End');
  await pressButton('Done');
  await openTab('Home');
}

describe('with Reduce Motion turned on while the app runs', () => {
  beforeEach(async () => {
    await launchApp();
    await setReduceMotion(true);
  });

  it('cross-fades the companion to its new clarity after a session', async () => {
    await finishFocusSession();

    expect(hasCrossfade(await sampleCompanion())).toBe(true);
    expect(screen.getByRole('button', { name: 'Your light, 2% clear' })).toBeOnTheScreen();
  });

  it('does not move the companion after a session', async () => {
    await finishFocusSession();

    expect(hasMovement(await sampleCompanion())).toBe(false);
  });

  it('moves the companion again once it is turned off', async () => {
    await setReduceMotion(false);

    expect(hasMovement(await sampleCompanion())).toBe(true);
  });
});

describe('with Reduce Motion off', () => {
  it('scales up the companion after a session', async () => {
    await launchApp();

    await finishFocusSession();

    expect(hasScaledUp(await sampleCompanion())).toBe(true);
  });

  it('does not scale up the companion for a session of an earlier launch', async () => {
    await launchApp({ sessions: [buildFocusSession({ daysAgo: 1 })] });

    expect(hasScaledUp(await sampleCompanion())).toBe(false);
  });
});
