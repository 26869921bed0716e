import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { FAMILIARITY_RETEST_COUNT, MIN_MEANINGFUL_DELTA } from '@/domain/assessment/comparison';
import { RETEST_INTERVAL_DAYS } from '@/domain/assessment/weeklyGate';

import { DeltaScale } from './DeltaScale';
import { Paragraph } from './Paragraph';
import { TopicCard } from './TopicCard';

export function ComparisonSection(): ReactNode {
  return (
    <Section title="Comparing results">
      <TopicCard title="Small changes are noise" icon="analytics-outline">
        <Paragraph>
          Sleep, a noisy room or plain luck can move your index by a few points. So each valid test
          is compared with the one before it like this:
        </Paragraph>
        <DeltaScale />
        <Paragraph>
          A bigger change can be chance too. In public data from similar tasks on desktop computers,
          27–41% of repeat tests moved by 5 points or more, with no gain on average. Several weeks
          say more than one.
        </Paragraph>
      </TopicCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-outline" />}
          title="Once a week"
          subtitle={`The re-test opens ${RETEST_INTERVAL_DAYS} days after your last valid test, and stays open. It has the same tasks in a new pattern.`}
        />
        <ListRow
          leading={<IconTile icon="bulb-outline" color="warning" />}
          title="Early gains may be familiarity"
          subtitle={`Tasks get easier once you know them. A rise of ${MIN_MEANINGFUL_DELTA} or more in your first ${FAMILIARITY_RETEST_COUNT} re-tests gets a note saying so.`}
        />
        <ListRow
          leading={<IconTile icon="phone-portrait-outline" color="responseControl" />}
          title="Compare on one phone"
          subtitle="Every screen adds its own small delay to a tap, so reaction times can only be compared on the same phone."
        />
        <ListRow
          leading={<IconTile icon="time-outline" color="tracking" />}
          title="Results tagged v1"
          subtitle="These were scored on the earlier scale. They stay in your history and compare directly with newer results."
        />
      </ListCard>
    </Section>
  );
}
