import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import type { Session } from '@/domain/session';

import { DayHeading } from './DayHeading';
import { EmptyFilter } from './EmptyFilter';
import { FilterBar } from './FilterBar';
import { filterSessions, type HistoryFilter } from './historyFilters';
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
      ListEmptyComponent={filter === 'all' ? null : <EmptyFilter filter={filter} />}
    />
  );
}
