import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { ValueRow } from '@/components/ValueRow';
import { groupItems } from '@/core/array';
import type { Backup } from '@/data/backup';
import type { SessionKind } from '@/domain/session';
import { findNewSessions } from '@/domain/sessionMerge';
import { useSessionStore } from '@/state/StoresContext';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** In display order. Kinds that share a label are counted together. */
const KIND_LABELS: Record<SessionKind, string> = {
  assessment: 'Tests',
  weekly: 'Tests',
  daily: 'Challenges',
  practice_challenge: 'Challenges',
  drill: 'Drills and circuits',
  circuit: 'Drills and circuits',
  focus: 'Focus sessions',
};
const ROW_LABELS = [...new Set(Object.values(KIND_LABELS))];

/** Counts the sessions that restoring `backup` would add. */
export function RestoreSummary({ backup }: { backup: Backup }): ReactNode {
  const { colors } = useTheme();
  const sessions = useSessionStore((state) => state.sessions);
  const newSessions = useMemo(() => findNewSessions(sessions, backup.sessions), [sessions, backup]);
  const newSessionsByLabel = groupItems(newSessions, ({ kind }) => KIND_LABELS[kind]);
  const existingCount = backup.sessions.length - newSessions.length;

  return (
    <View style={[styles.table, { backgroundColor: colors.background }]}>
      <View>
        {ROW_LABELS.map((label) => {
          const group = newSessionsByLabel.get(label);
          const value = group ? `${group.length} new` : 'None new';
          return <ValueRow key={label} label={label} value={value} style={styles.row} />;
        })}
      </View>
      <Divider />
      <ValueRow label="Already on this phone" value={String(existingCount)} style={styles.row} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  row: { paddingVertical: spacing.xs },
});
