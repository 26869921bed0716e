import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';

export function SessionNotFoundScreen(): ReactNode {
  return (
    <NotFoundScreen
      title="Result not found"
      body="This result isn’t on this phone. It may have been deleted."
    />
  );
}
