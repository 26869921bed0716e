import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { CATEGORY_CONTENT } from '@/components/content/categories';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isAssessmentSession } from '@/domain/assessment/comparison';
import { categorySchema } from '@/domain/category';

import { SessionNotFoundScreen } from '../SessionNotFoundScreen';
import { useRouteSession } from '../useRouteSession';
import { CategoryBreakdown } from './CategoryBreakdown';
import { CategoryScoreCard } from './CategoryScoreCard';
import { MethodologyLink } from './MethodologyLink';

export function CategoryDetailScreen(): ReactNode {
  const session = useRouteSession();
  const { category } = useLocalSearchParams<{ category: string }>();

  if (!session) return <SessionNotFoundScreen />;
  if (!isAssessmentSession(session) || !v.is(categorySchema, category)) {
    return <NotFoundScreen title="Score not found" body="This result has no score by that name." />;
  }
  return (
    <Screen header={<ScreenHeader action="back" title={CATEGORY_CONTENT[category].name} />}>
      <CategoryScoreCard session={session} category={category} />
      <CategoryBreakdown session={session} category={category} />
      <MethodologyLink />
    </Screen>
  );
}
