import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DRILL_CONTENT } from '@/components/content/drills';
import { closeScreen, showFinishedSession } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { hashString } from '@/core/hash';
import { deriveDrillProgress, getDrillRuns } from '@/domain/practice/progress';
import type { DrillId } from '@/domain/practice/records';
import { completeSession } from '@/domain/session';
import { useSessionStart } from '@/hooks/useSessionStart';
import { TASKS } from '@/runner/tasks/registry';
import { useSessionStore } from '@/state/StoresContext';

import { DrillRunner } from './DrillRunner';

export function DrillScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: DrillId }>();
  const sessions = useSessionStore((state) => state.sessions);
  const saveSession = useSessionStore((state) => state.saveSession);
  const [start, startNewSession] = useSessionStart();
  const { Illustration } = TASKS[id];

  if (!start) {
    return (
      <Screen
        isImmersive
        header={<ScreenHeader action="close" title={DRILL_CONTENT[id].name} />}
        footer={<Button label="Start drill" icon="play" onPress={startNewSession} />}
      >
        <Illustration />
      </Screen>
    );
  }
  return (
    <DrillRunner
      progress={deriveDrillProgress(getDrillRuns(sessions), id)}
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
