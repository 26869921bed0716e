import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { clamp } from '@/core/math';
import type { AssessmentSession } from '@/domain/session';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { CompanionButton } from './CompanionButton';
import { IndexSummary } from './IndexSummary';

/** The part of the window's width that the companion leaves to the summary. */
const SUMMARY_WIDTH = 188;
const MIN_COMPANION_SIZE = 132;
const MAX_COMPANION_SIZE = 192;

interface IndexHeroProps {
  assessment: AssessmentSession;
  reactionCount: number;
}

export function IndexHero({ assessment, reactionCount }: IndexHeroProps): ReactNode {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const companionSize = clamp(width - SUMMARY_WIDTH, MIN_COMPANION_SIZE, MAX_COMPANION_SIZE);

  return (
    <HeroCard style={isLargeText ? styles.stack : styles.row}>
      <IndexSummary assessment={assessment} />
      <CompanionButton
        hasCaption
        size={isLargeText ? MIN_COMPANION_SIZE : companionSize}
        reactionCount={reactionCount}
        style={isLargeText ? styles.companionBelow : styles.companionBeside}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stack: { gap: spacing.lg },
  companionBeside: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.md },
  companionBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
