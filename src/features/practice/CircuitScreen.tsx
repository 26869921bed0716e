import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import type { CircuitPlan } from '@/domain/practice/circuit';
import { circuitLengthSchema } from '@/domain/practice/records';
import { useSessionStart } from '@/hooks/useSessionStart';

import { CircuitOverview } from './CircuitOverview';
import { CircuitRun } from './CircuitRun';

export function CircuitScreen(): ReactNode {
  const { length } = useLocalSearchParams<{ length: string }>();
  const [start, startNewSession] = useSessionStart();
  const [plan, setPlan] = useState<CircuitPlan | null>(null);

  function startCircuit(shownPlan: CircuitPlan): void {
    setPlan(shownPlan);
    startNewSession();
  }

  if (start && plan) return <CircuitRun start={start} plan={plan} />;
  if (!v.is(circuitLengthSchema, length)) {
    return (
      <NotFoundScreen
        title="Circuit not found"
        body="All three circuits are on the Practice tab."
      />
    );
  }
  return <CircuitOverview length={length} onStart={startCircuit} />;
}
