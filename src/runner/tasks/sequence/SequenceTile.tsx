import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLUMN_COUNT } from '@/domain/tasks/sequence';

import { TileFace } from './TileFace';

interface SequenceTileProps {
  tileIndex: number;
  size: number;
  onTouchDown: (tileIndex: number) => void;
  /** Drawn over the unlit tile. */
  children: ReactNode;
}

/** Each tile has its own gesture, so a second thumb can land before the first has lifted. */
export function SequenceTile({
  tileIndex,
  size,
  onTouchDown,
  children,
}: SequenceTileProps): ReactNode {
  const tapGesture = Gesture.Tap()
    .withTestId(`tile-${tileIndex}`)
    .runOnJS(true)
    .onBegin(() => onTouchDown(tileIndex));
  const rowNumber = Math.floor(tileIndex / COLUMN_COUNT) + 1;
  const columnNumber = (tileIndex % COLUMN_COUNT) + 1;

  return (
    <GestureDetector gesture={tapGesture}>
      <View accessible aria-label={`Row ${rowNumber}, column ${columnNumber}`} style={styles.tile}>
        <TileFace appearance="plain" size={size} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { pointerEvents: 'box-only' },
});
