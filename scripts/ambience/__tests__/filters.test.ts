import { applyLowPass } from '../filters';

it('continues the response to the last sample at the start of the signal', () => {
  const impulse = new Float32Array(1000).fill(1, -1);
  const response = applyLowPass(impulse, 1000);
  expect([response[999], response[0], response[1]]).toEqual([
    expect.closeTo(0.178, 3),
    expect.closeTo(0.1465, 3),
    expect.closeTo(0.1204, 3),
  ]);
});
