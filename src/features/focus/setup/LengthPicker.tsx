import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { formatLockedLabel } from '@/components/content/plans';
import { Section } from '@/components/Section';
import { isLengthLocked } from '@/domain/focus/plan';
import { FOCUS_LENGTHS_MIN, type FocusLengthMin } from '@/domain/focus/records';
import { spacing } from '@/theme/tokens';

/** The window width, at the default text size, from which a locked chip fits a quarter of the row. */
const MIN_EQUAL_COLUMNS_WIDTH = 360;

interface LengthPickerProps {
  selectedMin: FocusLengthMin;
  hasPro: boolean;
  onSelect: (lengthMin: FocusLengthMin) => void;
}

export function LengthPicker({ selectedMin, hasPro, onSelect }: LengthPickerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasEqualColumns = width / fontScale >= MIN_EQUAL_COLUMNS_WIDTH;

  return (
    <Section title="Length">
      <ChipGroup accessibilityLabel="Length">
        {FOCUS_LENGTHS_MIN.map((lengthMin) => {
          const label = `${lengthMin} min`;
          const isLocked = isLengthLocked(lengthMin, hasPro);
          return (
            <Chip
              key={lengthMin}
              label={label}
              accessibilityLabel={formatLockedLabel(label, isLocked)}
              icon={isLocked ? 'lock-closed' : undefined}
              isSelected={lengthMin === selectedMin}
              onPress={() => onSelect(lengthMin)}
              style={[styles.chip, hasEqualColumns && styles.equalColumn]}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps all four chips in one row at a width of 320.
  chip: { paddingHorizontal: spacing.xs },
  equalColumn: { flexBasis: 0 },
});
