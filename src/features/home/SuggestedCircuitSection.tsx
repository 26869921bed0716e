import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DRILL_CONTENT } from '@/components/content/drills';
import { formatLockedLabel } from '@/components/content/plans';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import {
  describeCircuitTarget,
  getCircuitMinutes,
  getCircuitName,
} from '@/components/practice/circuitText';
import { openPractice } from '@/components/practice/practiceNavigation';
import { ProBadge } from '@/components/ProBadge';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { planCircuit } from '@/domain/practice/circuit';
import { useCircuitSuggestion } from '@/hooks/useCircuitSuggestion';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

/** In a narrower window, three drill names and the overflow count do not fit on one line. */
const THREE_NAMES_WINDOW_WIDTH = 375;

/** Without a valid result there is no target, and the card follows today's cards with no heading. */
export function SuggestedCircuitSection(): ReactNode {
  const { width } = useWindowDimensions();
  const hasPro = useProAccess();
  const { length, targetCategory, dateKey } = useCircuitSuggestion();
  const drillIds = planCircuit(length, targetCategory, dateKey);
  const namedCount = width >= THREE_NAMES_WINDOW_WIDTH ? 3 : 2;
  const overflowCount = drillIds.length - namedCount;
  const title = getCircuitName(length);
  const subtitle = `${getCircuitMinutes(length)} min · ${describeCircuitTarget(targetCategory)}`;

  const card = (
    <Touchable
      aria-label={formatLockedLabel(`${title}, ${subtitle}`, !hasPro)}
      onPress={() => openPractice(`/circuit/${length}`, !hasPro)}
    >
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon="repeat" color="responseControl" />}
          title={title}
          subtitle={subtitle}
          trailing={!hasPro && <ProBadge />}
          hasChevron={hasPro}
        />
        {targetCategory && (
          <View style={styles.drills}>
            {drillIds.slice(0, namedCount).map((drillId) => (
              <Badge key={drillId} label={DRILL_CONTENT[drillId].name} />
            ))}
            {overflowCount > 0 && <Badge label={`+${overflowCount}`} />}
          </View>
        )}
      </Card>
    </Touchable>
  );

  return targetCategory ? <Section title="Suggested practice">{card}</Section> : card;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  drills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: spacing.lg },
});
