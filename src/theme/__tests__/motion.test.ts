import { createTiming } from '../motion';

it('keeps an animation at its start for a frame that is stamped before it', () => {
  expect(createTiming(600).easing(-0.4)).toBe(0);
});
