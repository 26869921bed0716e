import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Point } from '@/core/math';
import { getLevelParameters } from '@/domain/practice/levels';
import { createFeedSchedule, getFeedViewport, gradeFeed } from '@/domain/tasks/feed';
import type { TouchSample } from '@/domain/tasks/recording';
import { spacing } from '@/theme/tokens';

import { FeedFrame } from './FeedFrame';
import { PostColumn } from './PostColumn';
import { drawPosts } from './posts';
import { FeedbackBadge } from '../../FeedbackBadge';
import { FeedbackRipple } from '../../FeedbackRipple';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { useTapTask } from '../../useTapTask';
import { useInterruptedIndex } from '../useInterruptedIndex';

const RIPPLE_SIZE = 72;

export function FeedTask({ level, seed, size, ...taskProps }: DrillProps): ReactNode {
  const parameters = getLevelParameters('feed', level);
  const viewport = getFeedViewport(size);
  const [trials] = useState(() => createFeedSchedule(seed, parameters));
  const [posts] = useState(() => drawPosts(seed, trials));
  const { clock, feedback, handleTouch } = useTapTask({
    ...taskProps,
    taskId: 'feed',
    trials,
    gradeTrials: (recording) => gradeFeed(trials, recording, parameters.intervalMs, viewport),
    hasFeedback: true,
    isContinuous: true,
  });
  const answeredIndexes = useSharedValue<number[]>([]);
  const interruptedIndex = useInterruptedIndex(clock, taskProps.isRunning);
  const responsePoint = useSharedValue<Point>({ x: 0, y: 0 });
  const rippleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: responsePoint.get().x }, { translateY: responsePoint.get().y }],
  }));

  function handlePostTouch(touch: TouchSample): void {
    const graded = handleTouch(touch);
    if (!graded) return;
    responsePoint.set({ x: touch.x, y: touch.y });
    answeredIndexes.set((indexes) => [...indexes, graded.presentation.trialIndex]);
  }

  return (
    <TouchSurface onTouchDown={handlePostTouch}>
      <FeedFrame viewport={viewport}>
        <PostColumn
          posts={posts}
          rowHeight={viewport.rowHeight}
          intervalMs={parameters.intervalMs}
          elapsedMs={clock.elapsedMs}
          answeredIndexes={answeredIndexes}
          interruptedIndex={interruptedIndex}
        />
      </FeedFrame>
      <Animated.View style={[styles.ripple, rippleStyle]}>
        <FeedbackRipple feedback={feedback} size={RIPPLE_SIZE} />
      </Animated.View>
      <FeedbackBadge
        feedback={feedback}
        kind="missed"
        label="Missed a bookmark"
        top={viewport.top - spacing.md}
      />
      <TaskHint>Tap the posts with a bookmark</TaskHint>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', left: -RIPPLE_SIZE / 2, top: -RIPPLE_SIZE / 2 },
});
