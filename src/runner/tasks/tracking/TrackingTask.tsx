import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { createRandom } from '@/core/random';
import type { TrackingParameters } from '@/domain/tasks/tracking';
import type { TrialEvent } from '@/domain/trial';

import { TrackingRoundView } from './TrackingRoundView';
import type { TaskProps } from '../../task';

interface TrackingTaskProps extends TaskProps {
  seed: number;
  parameters: TrackingParameters;
  hasFeedback: boolean;
}

export function TrackingTask({ seed, onFinish, ...roundProps }: TrackingTaskProps): ReactNode {
  const { parameters, isRunning } = roundProps;
  const [roundSeed, setRoundSeed] = useState(seed);
  const [startMs, setStartMs] = useState(0);
  const [trials, setTrials] = useState<TrialEvent[]>([]);
  const roundIndex = trials.length / parameters.targetCount;
  const isComplete = roundIndex === parameters.roundCount;

  const finishTask = useEffectEvent(() => onFinish({ trials, responsePoints: [] }));
  useEffect(() => {
    if (isComplete && isRunning) finishTask();
  }, [isComplete, isRunning]);

  // An interrupted round adds no trials, so the same round starts again with a new seed.
  function startNextRound(roundTrials: TrialEvent[], activeMs: number): void {
    setTrials([...trials, ...roundTrials]);
    setStartMs(startMs + activeMs);
    setRoundSeed(createRandom(roundSeed).drawSeed());
  }

  if (isComplete) return null;
  return (
    <TrackingRoundView
      key={roundSeed}
      {...roundProps}
      seed={roundSeed}
      roundIndex={roundIndex}
      startMs={startMs}
      onEnd={startNextRound}
    />
  );
}
