import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { closeScreen } from '@/components/navigation';
import type { AssessmentResult } from '@/domain/assessment/records';
import { getWeeklyGate } from '@/domain/assessment/weeklyGate';
import type { Category } from '@/domain/category';
import { findPlayableDrill } from '@/domain/practice/catalog';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useProAccess } from '@/hooks/useProAccess';
import { useSessionStore } from '@/state/StoresContext';

export function ResultActions({ result }: { result: AssessmentResult }): ReactNode {
  const sessions = useSessionStore((state) => state.sessions);
  const now = useCurrentDate();
  const hasPro = useProAccess();
  const { valid, practiceFocus } = result;
  const canRetake = !valid && getWeeklyGate(sessions, now).status !== 'closed';

  function openDrill(category: Category): void {
    const id = findPlayableDrill(category, hasPro);
    router.navigate({ pathname: '/drill/[id]', params: { id } });
  }

  return (
    <Columns>
      <Button
        label="Done"
        variant={practiceFocus || canRetake ? 'secondary' : 'primary'}
        onPress={closeScreen}
      />
      {practiceFocus && <Button label="Practice this" onPress={() => openDrill(practiceFocus)} />}
      {canRetake && <Button label="Retake test" onPress={() => router.replace('/assessment')} />}
    </Columns>
  );
}
