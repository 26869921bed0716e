import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import {
  createInterferenceSchedule,
  findPad,
  gradeInterference,
  INTERFERENCE_CONDITIONS,
  type InterferenceParameters,
} from '@/domain/tasks/interference';
import { PAD_AREA_HEIGHT_PT } from '@/domain/tasks/padArea';
import type { TouchSample } from '@/domain/tasks/recording';
import { createTiming } from '@/theme/motion';
import { spacing } from '@/theme/tokens';

import { ArrowStimulus } from './ArrowStimulus';
import { ResponsePad } from './ResponsePad';
import { FeedbackBadge } from '../../FeedbackBadge';
import type { TaskProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { useTapTask } from '../../useTapTask';
import { useOpenTrial } from '../useOpenTrial';

const HIGHLIGHT_TIMING = createTiming(500);
const HINT_AREA_HEIGHT = 40;

interface InterferenceTaskProps extends TaskProps {
  seed: number;
  parameters: InterferenceParameters;
  hasFeedback: boolean;
}

export function InterferenceTask({
  seed,
  parameters,
  size,
  ...taskProps
}: InterferenceTaskProps): ReactNode {
  const [trials] = useState(() => createInterferenceSchedule(seed, parameters));
  const { clock, feedback, answeredTrialIndex, handleTouch } = useTapTask({
    ...taskProps,
    taskId: 'interference',
    trials,
    gradeTrials: (recording) => gradeInterference(trials, recording, size),
  });
  const padHighlights = { left: useSharedValue(0), right: useSharedValue(0) };

  const { trialIndex, trialElapsedMs } = clock;
  const openTrial = useOpenTrial(trials, clock, answeredTrialIndex);
  const fixationStyle = useAnimatedStyle(() => {
    const trial = trials[trialIndex.get()];
    return { opacity: trial && trialElapsedMs.get() < trial.windowMs ? 0 : 1 };
  });

  function handlePadTouch(touch: TouchSample): void {
    const pad = findPad(touch, size);
    if (!pad) return;
    handleTouch(touch);
    padHighlights[pad].set(1);
    padHighlights[pad].set(withTiming(0, HIGHLIGHT_TIMING));
  }

  const badgeTop = (size.height - PAD_AREA_HEIGHT_PT - HINT_AREA_HEIGHT) / 2 + spacing.xxl;
  return (
    <TouchSurface onTouchDown={handlePadTouch}>
      <View style={styles.stimulusArea}>
        <Animated.View style={fixationStyle}>
          <Icon name="add" size={28} color="textSecondary" />
        </Animated.View>
        {INTERFERENCE_CONDITIONS.map((condition, index) => (
          <ArrowStimulus key={index} {...condition} openTrial={openTrial} />
        ))}
      </View>
      <FeedbackBadge feedback={feedback} kind="correct" label="Correct" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="incorrect" label="Other way" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="missed" label="Too slow" top={badgeTop} />
      <TaskHint bottom={PAD_AREA_HEIGHT_PT + spacing.sm}>
        Which way does the middle arrow point?
      </TaskHint>
      <View style={styles.pads}>
        <ResponsePad label="Left" highlight={padHighlights.left} feedback={feedback} />
        <ResponsePad label="Right" highlight={padHighlights.right} feedback={feedback} />
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  stimulusArea: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: HINT_AREA_HEIGHT,
  },
  pads: {
    height: PAD_AREA_HEIGHT_PT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
