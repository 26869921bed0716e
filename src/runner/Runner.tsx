import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DRILL_CONTENT } from '@/components/content/drills';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { getItemAt } from '@/core/array';
import type { Size } from '@/core/math';
import type { DrillId } from '@/domain/practice/records';
import type { TaskOutcome } from '@/domain/tasks/recording';
import { useRegisterTimedTask } from '@/hooks/useIsTimedTaskOpen';

import { IntroCard } from './IntroCard';
import type { PauseControls } from './PausePanel';
import { RunnerProgress } from './RunnerProgress';
import { getPausedMs, INITIAL_RUNNER_STATE, reduceRunnerState } from './runnerState';
import type { TaskProps } from './task';
import { MAX_TASK_FONT_SCALE } from './TaskHint';
import { useInterruptions } from './useInterruptions';

export interface RunnerStep {
  taskId: DrillId;
  /** Shown at the end of the header, such as "Task 1 of 3". */
  caption: string;
  renderTask: (props: TaskProps) => ReactNode;
}

/** The outcomes of all steps, joined. */
export interface RunOutcome extends TaskOutcome {
  pausedMs: number;
}

interface RunnerProps {
  steps: readonly RunnerStep[];
  renderPausePanel: (controls: PauseControls) => ReactNode;
  /** Called at the end of each countdown, one lead-in before the next stimulus. */
  onTaskStart?: () => void;
  onFinish: (outcome: RunOutcome) => void;
  onAbandon: () => void;
}

/**
 * A whole screen that plays `steps` in order, each after its intro card, and pauses on every
 * interruption. Its parent must not render while a task runs: a React commit delays stimuli.
 */
export function Runner(props: RunnerProps): ReactNode {
  const { steps, renderPausePanel, onTaskStart, onFinish, onAbandon } = props;
  const [state, dispatch] = useReducer(reduceRunnerState, INITIAL_RUNNER_STATE);
  const [outcome, setOutcome] = useState<TaskOutcome>({ trials: [], responsePoints: [] });
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const progress = useSharedValue(0);
  const pauseRun = useCallback(() => dispatch({ type: 'pause', nowMs: Date.now() }), []);
  const resumeRun = useCallback(() => dispatch({ type: 'resume', nowMs: Date.now() }), []);
  const allowRemoval = useInterruptions(pauseRun);
  useRegisterTimedTask();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { stepIndex, phase } = state;
  const { taskId, caption, renderTask } = getItemAt(steps, stepIndex);
  const isRunning = phase === 'running';

  function startTask(): void {
    dispatch({ type: 'startTask' });
    onTaskStart?.();
  }

  function finishTask(taskOutcome: TaskOutcome): void {
    const trials = [...outcome.trials, ...taskOutcome.trials];
    const responsePoints = [...outcome.responsePoints, ...taskOutcome.responsePoints];
    if (stepIndex === steps.length - 1) {
      allowRemoval();
      onFinish({ trials, responsePoints, pausedMs: state.pausedMs });
      return;
    }
    setOutcome({ trials, responsePoints });
    progress.set(0);
    dispatch({ type: 'finishTask' });
  }

  const pauseControls: PauseControls = {
    getPausedMs: (nowMs) => getPausedMs(state, nowMs),
    onResume: resumeRun,
    onAbandon() {
      allowRemoval();
      onAbandon();
    },
  };

  return (
    <ScreenFrame isImmersive>
      <ScreenHeader
        action="pause"
        onAction={pauseRun}
        isActionDisabled={phase === 'paused'}
        title={phase === 'countdown' ? undefined : DRILL_CONTENT[taskId].name}
        trailing={
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TASK_FONT_SCALE}>
            {caption}
          </Text>
        }
      />
      <RunnerProgress stepCount={steps.length} stepIndex={stepIndex} progress={progress} />
      <View
        testID="task-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <View
          key={stepIndex}
          aria-hidden={!isRunning}
          style={[
            StyleSheet.absoluteFill,
            !isRunning && styles.hidden,
            phase === 'paused' && styles.paused,
          ]}
        >
          {renderTask({ size, isRunning, progress, onFinish: finishTask })}
        </View>
        {phase === 'countdown' && <IntroCard taskId={taskId} onEnd={startTask} />}
        {phase === 'paused' && renderPausePanel(pauseControls)}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  // Still takes touches: Android sends each later finger to the view that took the first, so a thumb
  // that rests on the screen during the countdown must land on the task.
  hidden: { opacity: 0 },
  paused: { pointerEvents: 'none' },
});
