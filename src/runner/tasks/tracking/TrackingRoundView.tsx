import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Badge } from '@/components/Badge';
import { playHaptic } from '@/components/haptics';
import { countWhere } from '@/core/array';
import type { Point, Size } from '@/core/math';
import { findNearestDot, type TrackingPhase } from '@/domain/tasks/tracking';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import type { DotAppearance } from './DotShape';
import { MovingDot } from './MovingDot';
import { useTrackingRound, type TrackingRoundOptions } from './useTrackingRound';
import { RoundPrompt } from '../RoundPrompt';

/** The height of the prompt above the arena and the counter below it. */
const LABELS_HEIGHT = 130;
const COUNT_WORDS = ['none', 'one', 'two', 'three', 'four'];

function getPrompt(phase: TrackingPhase, targetCount: number, correctCount: number): string {
  const countWord = COUNT_WORDS[targetCount] ?? targetCount;
  if (phase === 'cue') return `Remember these ${countWord}`;
  if (phase === 'motion') return 'Follow them';
  if (phase === 'pick') return `Pick the ${countWord} you followed`;
  return `You found ${correctCount} of ${targetCount}`;
}

function getAppearance(phase: TrackingPhase, isTarget: boolean, isPicked: boolean): DotAppearance {
  if (phase === 'cue') return isTarget ? 'marked' : 'plain';
  if (phase === 'motion' || phase === 'pick') return isPicked ? 'marked' : 'plain';
  if (isPicked) return isTarget ? 'correct' : 'incorrect';
  return isTarget ? 'missed' : 'plain';
}

interface TrackingRoundViewProps extends TrackingRoundOptions {
  size: Size;
  /** Adds a right-or-wrong haptic to the reveal. */
  hasFeedback: boolean;
}

export function TrackingRoundView({
  size,
  hasFeedback,
  ...options
}: TrackingRoundViewProps): ReactNode {
  const { colors } = useTheme();
  const { round, phase, picks, motionElapsedMs, toggleDot } = useTrackingRound(options);
  const { targetCount, roundCount, pickMs } = options.parameters;
  const arenaSize = Math.min(size.width - 2 * spacing.lg, size.height - LABELS_HEIGHT);
  const isTarget = (dotIndex: number): boolean => round.targetIndexes.includes(dotIndex);
  const pickedIndexes = picks.map((pick) => pick.dotIndex);
  const correctCount = countWhere(pickedIndexes, isTarget);

  useEffect(() => {
    if (hasFeedback && phase === 'reveal') {
      playHaptic(correctCount === targetCount ? 'success' : 'error');
    }
  }, [correctCount, hasFeedback, phase, targetCount]);

  function pickNearestDot(point: Point): void {
    const dotIndex = findNearestDot(round, point, arenaSize);
    if (phase !== 'pick' || dotIndex === null) return;
    playHaptic('tap');
    toggleDot(dotIndex);
  }

  const tapGesture = Gesture.Tap()
    .withTestId('tracking-pick')
    .runOnJS(true)
    .maxDuration(pickMs)
    .onStart(pickNearestDot);
  const arenaStyle = { width: arenaSize, height: arenaSize, backgroundColor: colors.surface };

  return (
    <View style={styles.round}>
      <RoundPrompt
        roundLabel={`Round ${options.roundIndex + 1} of ${roundCount}`}
        prompt={getPrompt(phase, targetCount, correctCount)}
      />
      <GestureDetector gesture={tapGesture}>
        <View style={[styles.arena, arenaStyle]}>
          {round.paths.map((path, index) => (
            <MovingDot
              key={index}
              path={path}
              appearance={getAppearance(phase, isTarget(index), pickedIndexes.includes(index))}
              arenaSize={arenaSize}
              motionElapsedMs={motionElapsedMs}
            />
          ))}
        </View>
      </GestureDetector>
      <View style={styles.counter}>
        {phase === 'pick' && <Badge label={`${picks.length} of ${targetCount} picked`} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  arena: { borderRadius: radii.hero },
  counter: { height: 40 },
});
