import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/core/math';
import {
  createTrackingRound,
  getPhaseStarts,
  getTrackingPhase,
  gradeTrackingRound,
  togglePick,
  type DotPick,
  type TrackingParameters,
  type TrackingPhase,
  type TrackingRound,
} from '@/domain/tasks/tracking';
import type { TrialEvent } from '@/domain/trial';

import { useFrameClock } from '../../useFrameClock';

export interface TrackingRoundOptions {
  seed: number;
  parameters: TrackingParameters;
  roundIndex: number;
  /** Unpaused time of the task before this round. */
  startMs: number;
  isRunning: boolean;
  /** Progress of the whole task. */
  progress: SharedValue<number>;
  /** `trials` is empty when a pause ended the round before its reveal. */
  onEnd: (trials: TrialEvent[], activeMs: number) => void;
}

interface TrackingRoundState {
  round: TrackingRound;
  phase: TrackingPhase;
  picks: readonly DotPick[];
  motionElapsedMs: DerivedValue<number>;
  toggleDot: (dotIndex: number) => void;
}

/** Runs one round from its cue to the end of its reveal. A pause ends it early. */
export function useTrackingRound(options: TrackingRoundOptions): TrackingRoundState {
  const { seed, parameters, roundIndex, startMs, isRunning, progress, onEnd } = options;
  const [round] = useState(() => createTrackingRound(seed, parameters));
  const [clockPhase, setClockPhase] = useState<TrackingPhase>('cue');
  const [picks, setPicks] = useState<readonly DotPick[]>([]);
  const wasRunningRef = useRef(false);
  const { elapsedMs, activeMs } = useFrameClock(isRunning);

  const starts = getPhaseStarts(parameters);
  const hasAllPicks = picks.length === parameters.targetCount;
  const phase = clockPhase === 'pick' && hasAllPicks ? 'reveal' : clockPhase;
  const motionElapsedMs = useDerivedValue(() =>
    clamp(elapsedMs.get() - starts.motion, 0, parameters.motionMs),
  );

  useAnimatedReaction(
    () => getTrackingPhase(parameters, elapsedMs.get()),
    (nextPhase, previousPhase) => {
      if (nextPhase !== previousPhase) scheduleOnRN(setClockPhase, nextPhase);
    },
  );
  useAnimatedReaction(
    () => (roundIndex + elapsedMs.get() / starts.ended) / parameters.roundCount,
    (ratio) => progress.set(ratio),
  );

  const shouldSkipToReveal = hasAllPicks && !parameters.hasFixedRoundLength;
  useEffect(() => {
    if (shouldSkipToReveal) elapsedMs.set(starts.reveal);
  }, [elapsedMs, shouldSkipToReveal, starts.reveal]);

  const endRound = useEffectEvent(() => {
    const isGraded = phase === 'reveal' || phase === 'ended';
    onEnd(isGraded ? gradeTrackingRound(round, picks, startMs + starts.pick) : [], activeMs.get());
  });
  const hasEnded = phase === 'ended';
  useEffect(() => {
    const isInterrupted = wasRunningRef.current && !isRunning;
    wasRunningRef.current = isRunning;
    if (hasEnded || isInterrupted) endRound();
  }, [hasEnded, isRunning]);

  function toggleDot(dotIndex: number): void {
    const pick = { dotIndex, responseMs: elapsedMs.get() - starts.pick };
    setPicks((current) =>
      current.length < parameters.targetCount ? togglePick(current, pick) : current,
    );
  }

  return { round, phase, picks, motionElapsedMs, toggleDot };
}
