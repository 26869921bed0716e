import type { ReactNode } from 'react';

import { Columns } from '@/components/Columns';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { CATEGORIES } from '@/domain/category';
import type { AssessmentSession } from '@/domain/session';

import { CategoryHighlight } from './CategoryHighlight';
import { CategoryRow } from './CategoryRow';
import { InvalidIndexCard } from './InvalidIndexCard';
import { InvalidReasonNotices } from './InvalidReasonNotices';
import { ResultActions } from './ResultActions';
import { ResultHeader } from './ResultHeader';
import { ValidIndexCard } from './ValidIndexCard';

export function AssessmentResultScreen({ session }: { session: AssessmentSession }): ReactNode {
  const { index, valid, familiarityFlag, strongest, practiceFocus } = session.result;

  return (
    <Screen
      header={<ResultHeader session={session} />}
      footer={<ResultActions result={session.result} />}
    >
      {valid ? <ValidIndexCard session={session} /> : <InvalidIndexCard index={index} />}
      {!valid && <InvalidReasonNotices session={session} />}
      {session.scaleVersion === 'v1' && (
        <Notice
          tone="neutral"
          icon="time-outline"
          title="Scored on the earlier scale"
          message="Valid results tagged v1 compare directly with newer ones."
        />
      )}
      {familiarityFlag && (
        <Notice
          icon="bulb-outline"
          title="Some of this may be familiarity"
          message="Early gains often come from knowing the tasks better."
        />
      )}
      {strongest && practiceFocus && (
        <Columns>
          <CategoryHighlight title="Strongest" category={strongest} />
          <CategoryHighlight title="Practice focus" category={practiceFocus} />
        </Columns>
      )}
      <ListCard>
        {CATEGORIES.map((category) => (
          <CategoryRow key={category} session={session} category={category} />
        ))}
      </ListCard>
    </Screen>
  );
}
