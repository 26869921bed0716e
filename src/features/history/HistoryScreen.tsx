import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StorageNotices } from '@/components/StorageNotices';
import { TabHeader } from '@/components/TabHeader';
import { getValidAssessments } from '@/domain/assessment/comparison';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSessionStore } from '@/state/StoresContext';
import { spacing } from '@/theme/tokens';

import { ChartCard } from './chart/ChartCard';
import { EmptyChartCard } from './EmptyChartCard';
import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './list/HistoryList';

export function HistoryScreen(): ReactNode {
  const sessions = useSessionStore((state) => state.sessions);
  const assessments = useMemo(() => getValidAssessments(sessions), [sessions]);
  const now = useCurrentDate();
  const header = <TabHeader title="History" />;

  if (sessions.length === 0) {
    return (
      <Screen isTab header={header}>
        <EmptyHistory />
      </Screen>
    );
  }
  return (
    <ScreenFrame hasBottomInset={false}>
      {header}
      <HistoryList
        sessions={sessions}
        now={now}
        header={
          <View style={styles.listHeader}>
            <StorageNotices />
            {assessments.length === 0 ? (
              <EmptyChartCard />
            ) : (
              // The key returns the selection to the latest result when one is added.
              <ChartCard key={assessments.length} assessments={assessments} now={now} />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
