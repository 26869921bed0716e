import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { createRange } from '@/core/array';
import { spacing } from '@/theme/tokens';

import { PositionMarkers } from './PositionMarkers';
import { ShapeFeedback } from './ShapeFeedback';
import { ShapeStimulus, STIMULUS_APPEARANCES } from './ShapeStimulus';
import { useBaitTask } from './useBaitTask';
import { FeedbackBadge } from '../../FeedbackBadge';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { SuccessRow } from '../SuccessRow';

const MAX_DOT_SIZE = 8;

export function BaitTask(props: DrillProps): ReactNode {
  const task = useBaitTask(props);
  const { shapeCount, feedback } = task;
  const markProps = { offsets: task.markOffsets, opacity: task.markOpacity, feedback };
  const { width, height } = props.size;
  const badgeTop = height / 2 - spacing.md;
  const dotPitch = (width - 2 * spacing.lg) / task.trialCount;
  const dotSize = Math.min(MAX_DOT_SIZE, Math.floor(dotPitch / 2));

  return (
    <TouchSurface onTouchDown={task.handleShapeTouch}>
      <SuccessRow
        trialCount={task.trialCount}
        correctIndexes={task.correctIndexes}
        color="distractor"
        markSize={{ width: dotSize, height: dotSize }}
      />
      <Icon name="add" size={28} color="textSecondary" />
      <PositionMarkers shapeCount={shapeCount} openTrial={task.openTrial} />
      {STIMULUS_APPEARANCES.flatMap((appearance) =>
        createRange(shapeCount).map((shapeIndex) => (
          <ShapeStimulus
            key={`${appearance}-${shapeIndex}`}
            appearance={appearance}
            shapeIndex={shapeIndex}
            shapeCount={shapeCount}
            openTrial={task.openTrial}
          />
        )),
      )}
      <ShapeFeedback kind="missed" {...markProps} />
      <ShapeFeedback kind="correct" {...markProps} />
      <ShapeFeedback kind="incorrect" {...markProps} />
      <FeedbackBadge feedback={feedback} kind="correct" label="Found it" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="incorrect" label="Not that one" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="missed" label="Too slow" top={badgeTop} />
      <TaskHint>Tap the diamond, not the bright one</TaskHint>
    </TouchSurface>
  );
}
