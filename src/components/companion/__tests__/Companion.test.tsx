import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { create } from 'zustand';

import { ReduceMotionProvider } from '@/hooks/ReduceMotionProvider';
import { installFrameClock } from '@test/clock';
import { hasCrossfade, hasMovement, hasScaledUp, sampleCompanion } from '@test/companion';
import { setReduceMotion } from '@test/device';

import { Companion } from '../Companion';

const useCompanionProps = create(() => ({ size: 200, clarity: 15, reactionCount: 0 }));
const updateProps = (props) => act(() => useCompanionProps.setState(props));
const blurScreen = () => act(() => router.push('/other'));
const focusScreen = () => act(() => router.back());

function CompanionScreen() {
  return <Companion {...useCompanionProps()} />;
}

beforeEach(() => {
  useCompanionProps.setState(useCompanionProps.getInitialState());
  renderRouter(
    { _layout: () => <Stack />, index: CompanionScreen, other: () => null },
    { wrapper: ReduceMotionProvider },
  );
  installFrameClock();
});

it('moves while its screen is focused', async () => {
  expect(hasMovement(await sampleCompanion())).toBe(true);
});

it('stops rotating on an unfocused screen', async () => {
  blurScreen();

  const samples = await sampleCompanion();

  expect(new Set(samples.map(({ rotate }) => rotate)).size).toBe(1);
});

describe('when reactionCount rises', () => {
  beforeEach(() => {
    updateProps({ reactionCount: 1 });
  });

  it('scales up', async () => {
    expect(hasScaledUp(await sampleCompanion())).toBe(true);
  });

  it('does not scale up again when its screen regains focus', async () => {
    await sampleCompanion();

    blurScreen();
    focusScreen();

    expect(hasScaledUp(await sampleCompanion())).toBe(false);
  });

  it('defers the reaction while another screen covers it', async () => {
    blurScreen();
    await sampleCompanion();

    focusScreen();

    expect(hasScaledUp(await sampleCompanion())).toBe(true);
  });

  it('only dims under Reduce Motion', async () => {
    await setReduceMotion(true);

    const samples = await sampleCompanion();

    expect(Math.min(...samples.map(({ opacity }) => opacity))).toBeCloseTo(0.4, 1);
    expect(hasMovement(samples)).toBe(false);
  });
});

describe('when clarity changes', () => {
  it('ends with only the new artwork visible', async () => {
    updateProps({ clarity: 20 });

    expect((await sampleCompanion()).at(-1).layerOpacities).toEqual([0, 1]);
  });

  it('defers the cross-fade while another screen covers it', async () => {
    blurScreen();
    updateProps({ clarity: 20 });
    await sampleCompanion();

    focusScreen();

    expect(hasCrossfade(await sampleCompanion())).toBe(true);
  });
});
