import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';

export interface FocusActivityProps {
  taskName: string;
  /** Shown under `taskName` until the countdown finishes. */
  statusText: string;
  plannedMs: number;
  endsAtMs: number;
  isPaused: boolean;
  /** The static clock and progress (0–1) that replace the timers while `isPaused`. */
  remainingText: string;
  remainingRatio: number;
}

/**
 * Runs in the widget extension from its own source text, so it can reference only its parameters
 * and the imports from `@expo/ui`.
 */
export function renderFocusActivity(
  props: FocusActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const appearances = {
    running: { symbol: 'timer', color: '#9592FF' },
    paused: { symbol: 'pause.fill', color: '#FBC34A' },
    finished: { symbol: 'checkmark.circle.fill', color: '#5BE08F' },
  } as const;
  // The staleDate is the end time, because a suspended app cannot end the activity.
  const isFinished = environment.isStale === true;
  const activePhase = props.isPaused ? 'paused' : 'running';
  const phase = isFinished ? 'finished' : activePhase;
  const appearance = appearances[phase];
  const timerInterval = {
    lower: new Date(props.endsAtMs - props.plannedMs),
    upper: new Date(props.endsAtMs),
  };

  function renderClock(fontSize: number, width: number): ReactNode {
    const modifiers = [
      font({ size: fontSize }),
      monospacedDigit(),
      foregroundStyle(appearance.color),
      multilineTextAlignment('trailing'),
      // A timer Text otherwise takes all of the available width.
      frame({ width, alignment: 'trailing' }),
    ];
    if (phase === 'running') {
      return <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />;
    }
    return <Text modifiers={modifiers}>{isFinished ? 'Done' : props.remainingText}</Text>;
  }

  const icon = <Image systemName={appearance.symbol} color={appearance.color} />;
  const progressModifiers = [tint(appearance.color), labelsHidden()];
  const summary = (
    <VStack spacing={12}>
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={2}>
          <Text
            modifiers={[
              font({ size: 16, weight: 'semibold' }),
              foregroundStyle('#EEEEF9'),
              lineLimit(4),
            ]}
          >
            {props.taskName}
          </Text>
          <Text modifiers={[font({ size: 13 }), foregroundStyle('#A0A2C2')]}>
            {isFinished ? 'Focus complete' : props.statusText}
          </Text>
        </VStack>
        <Spacer />
        {renderClock(34, 100)}
      </HStack>
      {phase === 'running' ? (
        <ProgressView timerInterval={timerInterval} countsDown modifiers={progressModifiers} />
      ) : (
        <ProgressView value={isFinished ? 1 : props.remainingRatio} modifiers={progressModifiers} />
      )}
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint('#1A1B40')]}>
        {summary}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderClock(15, 46),
    minimal: icon,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8, bottom: 8 })]}>{summary}</VStack>,
  };
}
