import type { ReactNode } from 'react';

import { Button } from './Button';
import { Message, type MessageProps } from './Message';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

interface FailureScreenProps extends MessageProps {
  onRetry?: () => void;
}

/** Replaces the whole app when it cannot run. It depends on no store or provider of the app. */
export function FailureScreen({ onRetry, ...messageProps }: FailureScreenProps): ReactNode {
  return (
    <ScreenFrame isImmersive>
      <ScreenBody isCentered footer={onRetry && <Button label="Try again" onPress={onRetry} />}>
        <Message iconColor="warning" {...messageProps} />
      </ScreenBody>
    </ScreenFrame>
  );
}
