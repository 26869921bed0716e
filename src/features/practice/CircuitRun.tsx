import { useState, type ReactNode } from 'react';

import { closeScreen, showFinishedSession } from '@/components/navigation';
import { getItemAt } from '@/core/array';
import { hashString } from '@/core/hash';
import { createCircuitSession, type CircuitPlan } from '@/domain/practice/circuit';
import type { DrillRun } from '@/domain/practice/records';
import type { SessionStart } from '@/domain/session';
import type { TrialEvent } from '@/domain/trial';
import { useRegisterTimedTask } from '@/hooks/useIsTimedTaskOpen';
import { useSessionStore } from '@/state/StoresContext';

import { CircuitInterstitial } from './CircuitInterstitial';
import { DrillRunner } from './DrillRunner';

interface CircuitRunProps {
  start: SessionStart;
  plan: CircuitPlan;
}

/** Plays the drills of `plan` and saves the circuit's one session after each. */
export function CircuitRun({ start, plan }: CircuitRunProps): ReactNode {
  const saveSession = useSessionStore((state) => state.saveSession);
  useRegisterTimedTask();
  const [runs, setRuns] = useState<DrillRun[]>([]);
  const [trials, setTrials] = useState<TrialEvent[]>([]);
  const [isPlaying, setIsPlaying] = useState(false);
  const drillId = getItemAt(plan.drillIds, runs.length);
  const isSaved = runs.length > 0;

  function finishDrill(run: DrillRun, drillTrials: TrialEvent[]): void {
    const session = createCircuitSession(start, plan, [...runs, run], new Date());
    const sessionTrials = [...trials, ...drillTrials];
    void saveSession(session, sessionTrials);
    if (session.status === 'completed') {
      showFinishedSession(start.id);
      return;
    }
    setRuns(session.result.runs);
    setTrials(sessionTrials);
    setIsPlaying(false);
  }

  function endCircuit(): void {
    if (isSaved) {
      showFinishedSession(start.id);
    } else {
      closeScreen();
    }
  }

  if (!isPlaying) {
    return (
      <CircuitInterstitial
        plan={plan}
        runs={runs}
        onStart={() => setIsPlaying(true)}
        onEnd={endCircuit}
      />
    );
  }
  return (
    <DrillRunner
      drillId={drillId}
      seed={hashString(start.id + drillId)}
      abandonNote={
        isSaved
          ? 'Abandon ends the circuit. Finished drills are saved.'
          : 'Abandon ends the circuit. This drill isn’t saved.'
      }
      onFinish={finishDrill}
      onAbandon={endCircuit}
    />
  );
}
