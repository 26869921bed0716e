import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { CircuitRunRow } from '@/components/practice/CircuitRunRow';
import { getCircuitName } from '@/components/practice/circuitText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { getItemAt } from '@/core/array';
import type { CircuitPlan } from '@/domain/practice/circuit';
import { deriveDrillProgress } from '@/domain/practice/progress';
import type { DrillRun } from '@/domain/practice/records';
import { useDrillRuns } from '@/hooks/useDrillRuns';
import { useRemovalGuard } from '@/hooks/useRemovalGuard';
import { RunnerProgress } from '@/runner/RunnerProgress';
import { MAX_TASK_FONT_SCALE } from '@/runner/TaskHint';
import { spacing } from '@/theme/tokens';

import { DrillInstructions } from './DrillInstructions';

interface CircuitInterstitialProps {
  plan: CircuitPlan;
  /** The drills finished so far. */
  runs: readonly DrillRun[];
  onStart: () => void;
  /** Replaces the screen with the summary. */
  onEnd: () => void;
}

/** The untimed card before each drill of a circuit: the last result and the next drill's rules. */
export function CircuitInterstitial({
  plan,
  runs,
  onStart,
  onEnd,
}: CircuitInterstitialProps): ReactNode {
  const allRuns = useDrillRuns();
  const nextDrillProgress = useSharedValue(0);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const lastRun = runs.at(-1);
  const drillCount = plan.drillIds.length;
  const { drillId, level } = deriveDrillProgress(allRuns, getItemAt(plan.drillIds, runs.length));

  // A circuit cannot be resumed, so Close, Android's back button and the iOS swipe ask first.
  const { allowRemoval } = useRemovalGuard(runs.length > 0, () => setIsConfirmingEnd(true));

  function confirmEnd(): void {
    setIsConfirmingEnd(false);
    allowRemoval();
    onEnd();
  }

  const header = (
    <>
      <ScreenHeader
        action="close"
        title={getCircuitName(plan.length)}
        trailing={
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TASK_FONT_SCALE}>
            {`Drill ${runs.length + 1} of ${drillCount}`}
          </Text>
        }
      />
      <RunnerProgress stepCount={drillCount} stepIndex={runs.length} progress={nextDrillProgress} />
    </>
  );

  return (
    <Screen
      isImmersive
      header={header}
      contentStyle={styles.content}
      footer={<Button label="Start drill" icon="play" onPress={onStart} />}
    >
      {lastRun && (
        <Section title="Just finished">
          <ListCard>
            <CircuitRunRow run={lastRun} allRuns={allRuns} />
          </ListCard>
        </Section>
      )}
      <DrillInstructions
        drillId={drillId}
        overline={`${lastRun ? 'Up next' : 'Up first'} · Level ${level}`}
      />
      {isConfirmingEnd && (
        <Sheet title="End this circuit?" onClose={() => setIsConfirmingEnd(false)}>
          <Text color="textSecondary">
            The drills you finished are saved and count toward your levels.
          </Text>
          <Button label="Keep going" onPress={() => setIsConfirmingEnd(false)} />
          <Button label="End circuit" variant="secondary" onPress={confirmEnd} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
