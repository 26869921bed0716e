import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      body="Fovea couldn’t show this screen. Your saved results are safe."
      onRetry={() => void retry()}
    />
  );
}
