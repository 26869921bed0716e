import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime } from './clock';

const SAMPLE_INTERVAL_MS = 100;
/** Covers the delay and the duration of one reaction. */
const SAMPLE_COUNT = 22;
/** Above the idle pulse and below the peak of a reaction. */
const MIN_REACTION_SCALE = 1.1;

function getAnimatedStyles(testID: string) {
  return screen.getAllByTestId(testID, { includeHiddenElements: true }).map(getAnimatedStyle);
}

/** Advances the clock and samples the first mounted companion, which in the app is Home's. */
export async function sampleCompanion() {
  const samples = [];
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    const [{ opacity, transform }] = getAnimatedStyles('companion');
    const [{ rotate }, { scale }] = transform;
    const layerOpacities = getAnimatedStyles('companion-layer').map((style) => style.opacity);
    samples.push({ opacity, rotate, scale, layerOpacities });
  }
  return samples;
}

export function hasMovement(samples) {
  return samples.some(({ rotate, scale }) => rotate !== samples[0].rotate || scale !== 1);
}

export function hasScaledUp(samples) {
  return samples.some(({ scale }) => scale > MIN_REACTION_SCALE);
}

/** Returns whether the previous and the current artwork were ever both partly visible. */
export function hasCrossfade(samples) {
  const isPartial = (opacity) => opacity > 0 && opacity < 1;
  return samples.some(({ layerOpacities }) => layerOpacities.filter(isPartial).length === 2);
}
