import type { ReactNode } from 'react';

import { Button } from './Button';
import { Message } from './Message';
import { openHome } from './navigation';
import { Screen } from './Screen';

interface NotFoundScreenProps {
  title?: string;
  body?: string;
}

export function NotFoundScreen({
  title = 'Nothing here',
  body = 'That link doesn’t lead anywhere in Fovea.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen isCentered footer={<Button label="Go to Home" onPress={openHome} />}>
      <Message icon="compass-outline" title={title} body={body} />
    </Screen>
  );
}
