import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import type { Session } from '@/domain/session';
import { spacing } from '@/theme/tokens';

import { DayHeading } from './DayHeading';
import { FilterBar } from './FilterBar';
import { FILTER_CONTENT, filterSessions, type HistoryFilter } from './historyFilters';
import { createHistoryItems, getItemKey } from './historyItems';
import { ListCell } from './ListCell';
import { SessionRow } from './SessionRow';

interface HistoryListProps {
  sessions: readonly Session[];
  now: Date;
  /** Scrolls with the list, above the filters. */
  header: ReactNode;
}

export function HistoryList({ sessions, now, header }: HistoryListProps): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const items = useMemo(
    () => createHistoryItems(filterSessions(sessions, filter)),
    [sessions, filter],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      CellRendererComponent={ListCell}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeading dateKey={item.dateKey} now={now} />
        ) : (
          <SessionRow item={item} />
        )
      }
      // By default the list scrolls to keep its rows still, which would hide a new session.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          <FilterBar selectedFilter={filter} onSelect={setFilter} />
        </>
      }
      ListEmptyComponent={
        <Text color="textSecondary" align="center" style={styles.emptyMessage}>
          {FILTER_CONTENT[filter].emptyMessage}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
});
