const PAUSE_MS = 10_000;

/** Delays each of `samples` that comes after a pause at `pausedAtMs`. */
export function shiftAfterPause(samples, pausedAtMs: number) {
  return samples.map((sample) =>
    sample.timestamp > pausedAtMs ? { ...sample, timestamp: sample.timestamp + PAUSE_MS } : sample,
  );
}

/** Adds a pause at `pausedAtMs` to a result of `buildRecording`. Play continues where it paused. */
export function insertPause({ presentations, touches }, pausedAtMs: number) {
  return {
    presentations: shiftAfterPause(presentations, pausedAtMs),
    touches: shiftAfterPause(touches, pausedAtMs),
    resumes: [{ timestamp: pausedAtMs + PAUSE_MS, elapsedMs: pausedAtMs, activeMs: pausedAtMs }],
  };
}
