import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { interpolateLinear } from '@/core/math';
import { getLevelParameters } from '@/domain/practice/levels';
import { createHoldTheLineSchedule } from '@/domain/tasks/holdTheLine';
import { isInPadArea, PAD_AREA_HEIGHT_PT } from '@/domain/tasks/padArea';
import type { TouchSample } from '@/domain/tasks/recording';
import { spacing } from '@/theme/tokens';

import { HoldPad } from './HoldPad';
import { LINE_STATES, type LineState } from './LineShape';
import { LineStimulus } from './LineStimulus';
import { useHoldTheLineTask } from './useHoldTheLineTask';
import { FeedbackBadge } from '../../FeedbackBadge';
import { FeedbackRipple } from '../../FeedbackRipple';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { Glow } from '../Glow';
import { SuccessRow } from '../SuccessRow';
import { useUninterruptedTrial } from '../useUninterruptedTrial';

const RELEASED_LINE_OPACITY = 0.45;
const RIPPLE_SIZE = 84;

export function HoldTheLineTask({ level, seed, size, ...taskProps }: DrillProps): ReactNode {
  const parameters = getLevelParameters('holdTheLine', level);
  const [trials] = useState(() => createHoldTheLineSchedule(seed, parameters));
  const task = useHoldTheLineTask(trials, taskProps);
  const { holdProgress, releaseFeedback, windowEndFeedback } = task;

  const openTrial = useUninterruptedTrial(trials, task.clock, taskProps.isRunning);
  const shownState = useDerivedValue((): LineState => {
    const trial = openTrial.get();
    if (!trial) return 'steady';
    return trial.stimulusType === 'target' ? 'break' : 'bend';
  });
  const lineStyle = useAnimatedStyle(() => ({
    opacity: interpolateLinear(RELEASED_LINE_OPACITY, 1, holdProgress.get()),
  }));

  function handleTouchDown(touch: TouchSample): void {
    if (isInPadArea(touch, size)) task.handlePress(touch);
  }

  const badgeTop = (size.height - PAD_AREA_HEIGHT_PT) / 2 + RIPPLE_SIZE * 0.8;
  const releaseBadgeProps = { feedback: releaseFeedback, top: badgeTop };
  const windowEndBadgeProps = { feedback: windowEndFeedback, top: badgeTop };
  return (
    <TouchSurface onTouchDown={handleTouchDown} onRelease={task.handleRelease}>
      <SuccessRow
        trialCount={trials.length}
        correctIndexes={task.correctIndexes}
        color="responseControl"
        markSize={{ width: 9, height: 4 }}
      />
      <View style={[styles.stimulusArea, styles.centered]}>
        <FeedbackRipple feedback={releaseFeedback} size={RIPPLE_SIZE} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.centered, lineStyle]}>
          <Glow color="responseControl" width={size.width * 1.4} height={150} opacity={0.2} />
          {LINE_STATES.map((state) => (
            <LineStimulus
              key={state}
              state={state}
              shownState={shownState}
              width={size.width - 2 * spacing.xxl}
              breakWidthPt={parameters.breakWidthPt}
            />
          ))}
        </Animated.View>
      </View>
      <FeedbackBadge {...releaseBadgeProps} kind="correct" label="Good, now hold again" />
      <FeedbackBadge {...releaseBadgeProps} kind="incorrect" label="Only a bend" />
      <FeedbackBadge {...windowEndBadgeProps} kind="correct" label="Held steady" />
      <FeedbackBadge {...windowEndBadgeProps} kind="incorrect" label="Finger was off the pad" />
      <FeedbackBadge {...windowEndBadgeProps} kind="missed" label="Missed the break" />
      <TaskHint bottom={PAD_AREA_HEIGHT_PT + spacing.sm}>Let go only when the line breaks</TaskHint>
      <HoldPad holdProgress={holdProgress} />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  stimulusArea: { flex: 1, alignSelf: 'stretch' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
