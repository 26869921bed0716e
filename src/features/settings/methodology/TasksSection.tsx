import type { ReactNode } from 'react';

import { DRILL_CONTENT } from '@/components/content/drills';
import { Section } from '@/components/Section';
import { DRILL_CATEGORIES } from '@/domain/practice/catalog';

import { Paragraph } from './Paragraph';
import { TopicCard } from './TopicCard';

const TASKS = [
  {
    id: 'signal',
    description:
      '90 rings appear, about one a second. You tap the 63 closed ones and hold back on the 27 decoys, which have a gap.',
  },
  {
    id: 'interference',
    description:
      '56 rows of arrows. You say which way the middle one points. In half the rows, its neighbours point the other way.',
  },
  {
    id: 'tracking',
    description:
      'Six rounds. Three of eight identical dots are marked, then they all move for eight seconds. You pick out the three.',
  },
] as const;

export function TasksSection(): ReactNode {
  return (
    <Section title="The three tasks">
      {TASKS.map(({ id, description }) => (
        <TopicCard
          key={id}
          title={DRILL_CONTENT[id].name}
          icon={DRILL_CONTENT[id].icon}
          color={DRILL_CATEGORIES[id]}
        >
          <Paragraph>{description}</Paragraph>
        </TopicCard>
      ))}
    </Section>
  );
}
