import { useState } from 'react';
import { useAnimatedReaction, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRILL_DURATION_MS, getLevelParameters } from '@/domain/practice/levels';
import {
  addTileTap,
  advanceSequence,
  getCuePosition,
  getSequencePhase,
  gradeSequence,
  startNextRound,
  startSequence,
  type ClockPosition,
  type SequenceRecording,
} from '@/domain/tasks/sequence';
import { useStableCallback } from '@/hooks/useStableCallback';

import type { DrillProps } from '../../task';
import { useFrameClock } from '../../useFrameClock';

interface SequenceTaskState {
  /** Updated at each tap and each change of phase, so nothing renders during the cue. */
  recording: SequenceRecording;
  cuePosition: DerivedValue<number>;
  tapTile: (tileIndex: number) => void;
}

export function useSequenceTask(props: DrillProps): SequenceTaskState {
  const { level, seed, isRunning, progress, onFinish } = props;
  const [recording, setRecording] = useState(() =>
    startSequence(seed, getLevelParameters('sequence', level)),
  );
  const { elapsedMs, activeMs } = useFrameClock(isRunning);
  const { round } = recording;
  const cuePosition = useDerivedValue(() => getCuePosition(round, elapsedMs.get()));

  function getPosition(): ClockPosition {
    return { elapsedMs: elapsedMs.get(), activeMs: activeMs.get() };
  }

  useAnimatedReaction(
    () => elapsedMs.get() / DRILL_DURATION_MS,
    (ratio) => progress.set(ratio),
  );

  const advanceRecording = useStableCallback(() => {
    const position = getPosition();
    setRecording((current) => advanceSequence(current, position));
  });
  useAnimatedReaction(
    () => getSequencePhase(round, elapsedMs.get()),
    (phase, previousPhase) => {
      if (phase !== previousPhase) scheduleOnRN(advanceRecording);
    },
  );

  const finishTask = useStableCallback(() =>
    onFinish({ trials: gradeSequence(recording), responsePoints: [] }),
  );
  useAnimatedReaction(
    () => elapsedMs.get() >= DRILL_DURATION_MS,
    (hasEnded, hadEnded) => {
      if (hasEnded && !hadEnded) scheduleOnRN(finishTask);
    },
  );

  const interruptRound = useStableCallback(() => {
    const nextRecording = startNextRound(recording, getPosition());
    elapsedMs.set(nextRecording.elapsedMs);
    setRecording(nextRecording);
  });
  useAnimatedReaction(
    () => isRunning,
    (_, wasRunning) => {
      if (wasRunning && !isRunning) scheduleOnRN(interruptRound);
    },
  );

  function tapTile(tileIndex: number): void {
    const tap = { tileIndex, elapsedMs: elapsedMs.get() };
    setRecording((current) => addTileTap(current, tap));
  }

  return { recording, cuePosition, tapTile };
}
