import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { closeScreen, showFinishedSession } from '@/components/navigation';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { hashString } from '@/core/hash';
import { drillIdSchema } from '@/domain/practice/records';
import { completeSession } from '@/domain/session';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useSessionStore } from '@/state/StoresContext';

import { DrillIntro } from './DrillIntro';
import { DrillRunner } from './DrillRunner';

export function DrillScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saveSession = useSessionStore((state) => state.saveSession);
  const [start, startNewSession] = useSessionStart();

  if (!v.is(drillIdSchema, id)) {
    return (
      <NotFoundScreen title="Drill not found" body="All ten drills are on the Practice tab." />
    );
  }
  if (!start) return <DrillIntro drillId={id} onStart={startNewSession} />;
  return (
    <DrillRunner
      drillId={id}
      seed={hashString(start.id)}
      abandonNote="An abandoned drill isn’t saved."
      onFinish={(result, trials) => {
        void saveSession({ kind: 'drill', ...completeSession(start, new Date()), result }, trials);
        showFinishedSession(start.id);
      }}
      onAbandon={closeScreen}
    />
  );
}
