import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { playHaptic } from '@/components/haptics';
import { getRoundResult, getSequencePhase, type RoundResult } from '@/domain/tasks/sequence';
import type { ColorName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import { SequenceTile } from './SequenceTile';
import { StepDot } from './StepDot';
import { TileCue } from './TileCue';
import { TileFeedback } from './TileFeedback';
import { TileGrid } from './TileGrid';
import { getTileMark } from './tileMarks';
import { useSequenceTask } from './useSequenceTask';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { RoundPrompt } from '../RoundPrompt';

/** The height of the prompt above the grid, and of the dots and the hint below it. */
const LABELS_HEIGHT = 190;
const MAX_GRID_SIZE = 380;

const RESULT_FEEDBACK = {
  correct: { prompt: 'All in order', haptic: 'success' },
  incorrect: { prompt: 'Not that one', haptic: 'error' },
  missed: { prompt: 'Out of time', haptic: 'selection' },
} as const;

function getStepColor(result: RoundResult | null, isLastTap: boolean): ColorName {
  if (result === 'correct') return 'success';
  return result === 'incorrect' && isLastTap ? 'error' : 'tracking';
}

export function SequenceTask(props: DrillProps): ReactNode {
  const { recording, cuePosition, tapTile } = useSequenceTask(props);
  const { round, finishedRounds } = recording;
  const phase = getSequencePhase(round, recording.elapsedMs);
  const isCue = phase === 'cue';
  const result = phase === 'reveal' ? getRoundResult(round) : null;
  const feedback = result && RESULT_FEEDBACK[result];
  const tapCount = round.taps.length;
  const filledCount = useDerivedValue(() => (isCue ? Math.floor(cuePosition.get()) + 1 : tapCount));
  const { width, height } = props.size;
  const gridSize = Math.min(width - 2 * spacing.xl, height - LABELS_HEIGHT, MAX_GRID_SIZE);

  useEffect(() => {
    if (feedback || tapCount > 0) playHaptic(feedback?.haptic ?? 'tap');
  }, [feedback, tapCount]);

  function renderTile(tileIndex: number, size: number): ReactNode {
    const mark = getTileMark(round, result, tileIndex);
    return (
      <SequenceTile tileIndex={tileIndex} size={size} onTouchDown={tapTile}>
        <TileCue
          tileIndex={tileIndex}
          size={size}
          tileIndexes={round.tileIndexes}
          cuePosition={cuePosition}
        />
        {mark && (
          <TileFeedback key={`${mark.appearance}-${mark.stepNumber}`} mark={mark} size={size} />
        )}
      </SequenceTile>
    );
  }

  return (
    <View style={styles.task}>
      <RoundPrompt
        roundLabel={`Round ${finishedRounds.length + 1}`}
        prompt={feedback?.prompt ?? (isCue ? 'Watch the order' : 'Your turn')}
      />
      <TileGrid size={gridSize} renderTile={renderTile} />
      <View style={styles.dots}>
        {round.tileIndexes.map((_, stepIndex) => (
          <StepDot
            key={stepIndex}
            stepIndex={stepIndex}
            filledCount={filledCount}
            color={getStepColor(result, stepIndex === tapCount - 1)}
          />
        ))}
      </View>
      <TaskHint>
        {isCue ? 'Then tap the tiles in that order' : 'Tap them in the same order'}
      </TaskHint>
    </View>
  );
}

const styles = StyleSheet.create({
  task: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: 44,
  },
  dots: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
});
