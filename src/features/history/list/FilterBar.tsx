import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { spacing } from '@/theme/tokens';

import { FILTER_CONTENT, HISTORY_FILTERS, type HistoryFilter } from './historyFilters';

interface FilterBarProps {
  selectedFilter: HistoryFilter;
  onSelect: (filter: HistoryFilter) => void;
}

/** One row of chips, which scrolls sideways when it does not fit. */
export function FilterBar({ selectedFilter, onSelect }: FilterBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.row}>
        <ChipGroup accessibilityLabel="Filter sessions" canWrap={false}>
          {HISTORY_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={FILTER_CONTENT[filter].label}
              isSelected={filter === selectedFilter}
              onPress={() => onSelect(filter)}
              style={styles.chip}
            />
          ))}
        </ChipGroup>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  row: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md },
  chip: { minWidth: 52, paddingHorizontal: 10 },
});
