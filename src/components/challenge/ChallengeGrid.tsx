import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_SYMBOLS } from '@/domain/challenge/records';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from '../Icon';

const CELL_DESCRIPTIONS: Record<string, string> = {
  [CELL_SYMBOLS.hit]: 'hit',
  [CELL_SYMBOLS.miss]: 'miss',
  [CELL_SYMBOLS.falseTap]: 'false tap',
};

interface ChallengeGridProps {
  grid: string;
  cellSize: number;
  columnCount: number;
}

export function ChallengeGrid({ grid, cellSize, columnCount }: ChallengeGridProps): ReactNode {
  const { colors } = useTheme();
  const symbols = Array.from(grid);
  const gap = Math.round(cellSize * 0.18);
  const width = columnCount * (cellSize + gap) - gap;
  const sizeStyle = { width: cellSize, height: cellSize, borderRadius: cellSize * 0.28 };
  const missStyle = { borderColor: colors.textSecondary, borderWidth: Math.ceil(cellSize / 32) };

  return (
    <View
      accessible
      role="img"
      aria-label={`Grid: ${symbols.map((symbol) => CELL_DESCRIPTIONS[symbol]).join(', ')}`}
      style={[styles.grid, { gap, width }]}
    >
      {symbols.map((symbol, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            sizeStyle,
            symbol === CELL_SYMBOLS.hit && { backgroundColor: colors.primary },
            symbol === CELL_SYMBOLS.miss && missStyle,
            symbol === CELL_SYMBOLS.falseTap && { backgroundColor: colors.errorContainer },
          ]}
        >
          {symbol === CELL_SYMBOLS.falseTap && (
            <Icon name="close" size={Math.round(cellSize * 0.7)} color="error" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
