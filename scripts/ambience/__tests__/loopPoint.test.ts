import { measureLoopClickDb, measureLoopLevelDb, measureLoopTrebleStepDb } from '../loopPoint';

const SAMPLE_COUNT = 32_000;

function createTone(cycleCount: number) {
  return new Float32Array(SAMPLE_COUNT).map((_, index) =>
    Math.cos((2 * Math.PI * cycleCount * index) / SAMPLE_COUNT),
  );
}

describe('measureLoopClickDb', () => {
  it('is 3 dB at the peak of a continuous tone', () => {
    expect(measureLoopClickDb(createTone(250))).toBeCloseTo(3, 1);
  });

  it('exceeds 40 dB for a tone that is cut mid-cycle', () => {
    expect(measureLoopClickDb(createTone(250.25))).toBeGreaterThan(40);
  });
});

describe('measureLoopLevelDb', () => {
  it('is 0 dB for a continuous tone', () => {
    expect(measureLoopLevelDb(createTone(250))).toBeCloseTo(0, 1);
  });

  it('is -2.9 dB when one packet of silent priming remains', () => {
    expect(measureLoopLevelDb(createTone(250).fill(0, 0, 1024))).toBeCloseTo(-2.9, 1);
  });
});

describe('measureLoopTrebleStepDb', () => {
  it('is -6 dB when a high tone starts at half its final amplitude', () => {
    const tone = createTone(8000);
    const signal = Float32Array.from([...tone.map((sample) => sample / 2), ...tone]);
    expect(measureLoopTrebleStepDb(signal)).toBeCloseTo(-6, 1);
  });
});
