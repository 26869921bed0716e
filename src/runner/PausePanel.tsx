import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Message } from '@/components/Message';
import { ScreenBody } from '@/components/ScreenBody';
import { Text } from '@/components/Text';

export interface PauseControls {
  onResume: () => void;
  onAbandon: () => void;
  /** Returns the total paused time at `nowMs`. */
  getPausedMs: (nowMs: number) => number;
}

interface PausePanelProps {
  controls: PauseControls;
  title: string;
  body: string;
  /** What abandoning means for the user's data. */
  abandonNote: string;
  /** Replaces Resume as the main action. */
  primaryAction?: ReactNode;
  children?: ReactNode;
}

export function PausePanel({
  controls,
  title,
  body,
  abandonNote,
  primaryAction,
  children,
}: PausePanelProps): ReactNode {
  const footer = (
    <>
      {primaryAction || <Button label="Resume" icon="play" onPress={controls.onResume} />}
      <Columns>
        <Button label="Abandon" variant="secondary" onPress={controls.onAbandon} />
        {primaryAction && <Button label="Resume" variant="secondary" onPress={controls.onResume} />}
      </Columns>
      <Text variant="caption" color="textSecondary" align="center">
        {abandonNote}
      </Text>
    </>
  );

  return (
    <ScreenBody isCentered isFooterAlwaysPinned footer={footer}>
      <Message icon="pause" iconColor="warning" title={title} body={body}>
        {children}
      </Message>
    </ScreenBody>
  );
}
