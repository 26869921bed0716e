import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '@/core/array';
import { COLUMN_COUNT } from '@/domain/tasks/sequence';

const GAP_RATIO = 0.036;

interface TileGridProps {
  size: number;
  renderTile: (tileIndex: number, tileSize: number) => ReactNode;
}

export function TileGrid({ size, renderTile }: TileGridProps): ReactNode {
  const gap = Math.round(size * GAP_RATIO);
  const tileSize = Math.floor((size - (COLUMN_COUNT - 1) * gap) / COLUMN_COUNT);

  return (
    <View style={{ gap }}>
      {createRange(COLUMN_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {createRange(COLUMN_COUNT).map((columnIndex) => (
            <Fragment key={columnIndex}>
              {renderTile(rowIndex * COLUMN_COUNT + columnIndex, tileSize)}
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
