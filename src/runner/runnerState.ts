export interface RunnerState {
  stepIndex: number;
  /** `countdown` is the intro card, which also precedes each resume. */
  phase: 'countdown' | 'running' | 'paused';
  /** The total of all pauses that have ended. */
  pausedMs: number;
  /** Wall-clock time at which the latest pause began. The frame clock stops while a phone sleeps. */
  pausedAtMs: number;
}

type RunnerAction =
  | { type: 'startTask' }
  | { type: 'finishTask' }
  | { type: 'pause'; nowMs: number }
  | { type: 'resume'; nowMs: number };

export const INITIAL_RUNNER_STATE: RunnerState = {
  stepIndex: 0,
  phase: 'countdown',
  pausedMs: 0,
  pausedAtMs: 0,
};

/** Returns the total paused time at `nowMs`, including a pause in progress. */
export function getPausedMs({ phase, pausedMs, pausedAtMs }: RunnerState, nowMs: number): number {
  return phase === 'paused' ? pausedMs + Math.max(0, nowMs - pausedAtMs) : pausedMs;
}

export function reduceRunnerState(state: RunnerState, action: RunnerAction): RunnerState {
  const isPaused = state.phase === 'paused';
  switch (action.type) {
    case 'startTask':
      return isPaused ? state : { ...state, phase: 'running' };
    case 'finishTask':
      return { ...state, stepIndex: state.stepIndex + 1, phase: isPaused ? 'paused' : 'countdown' };
    case 'pause':
      return isPaused ? state : { ...state, phase: 'paused', pausedAtMs: action.nowMs };
    case 'resume':
      return { ...state, phase: 'countdown', pausedMs: getPausedMs(state, action.nowMs) };
  }
}
