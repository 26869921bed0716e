import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { useStableCallback } from '@/hooks/useStableCallback';

interface ListCellProps extends ViewProps {
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Passes each layout event to the latest `onLayout`. FlashList binds that handler to the cell's
 * index, and a stale one throws when a filter has shortened the list since the event was queued.
 */
export function ListCell({ onLayout, ...viewProps }: ListCellProps): ReactNode {
  const handleLayout = useStableCallback(onLayout);
  return <View {...viewProps} onLayout={handleLayout} />;
}
