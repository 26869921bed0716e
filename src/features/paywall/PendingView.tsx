import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { closeScreen } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function PendingView(): ReactNode {
  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" />}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <Message
        icon="hourglass-outline"
        title="Payment pending"
        body="The store is waiting for your payment or its approval. Open Fovea once it goes through, and Pro will unlock."
      />
    </Screen>
  );
}
