import { addGrain, getRms, getSample, normalizeRms } from '../signal';

it.each([
  [-1, 3],
  [3, 1],
])('wraps index %d around the signal', (index, expected) => {
  expect(getSample(Float32Array.of(1, 2, 3), index)).toBe(expected);
});

it('continues a grain at the start of the signal', () => {
  const signal = Float32Array.of(10, 10, 10, 10);
  addGrain(signal, Float32Array.of(1, 2, 3), 3);
  expect([...signal]).toEqual([12, 13, 10, 11]);
});

it('normalizes a signal to an RMS level', () => {
  expect(getRms(normalizeRms(Float32Array.of(3, -4), -20))).toBeCloseTo(0.1);
});
