import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { playHaptic } from '@/components/haptics';
import { useFocusStore } from '@/state/StoresContext';

export function CountdownControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const pauseFocus = useFocusStore((state) => state.pauseFocus);
  const resumeFocus = useFocusStore((state) => state.resumeFocus);
  const endFocus = useFocusStore((state) => state.endFocus);

  function togglePause(): void {
    playHaptic('tap');
    void (isPaused ? resumeFocus() : pauseFocus());
  }

  return (
    <Columns>
      <Button label="End" icon="stop" variant="secondary" onPress={() => void endFocus()} />
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        onPress={togglePause}
      />
    </Columns>
  );
}
