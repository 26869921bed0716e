import type { ReactNode } from 'react';

import { CATEGORY_CONTENT } from '@/components/content/categories';
import { explainIndex, explainScore } from '@/components/scoring/explainScore';
import { Section } from '@/components/Section';
import { scoreCategories } from '@/domain/assessment/scoring';
import { CATEGORIES } from '@/domain/category';

import { EXAMPLE_TRIALS } from './exampleTrials';
import { Formula } from './Formula';
import { Paragraph } from './Paragraph';
import { TopicCard } from './TopicCard';

export function FormulasSection(): ReactNode {
  return (
    <>
      <Section title="The five scores">
        {CATEGORIES.map((category, index) => {
          const { name, icon, explanation, definition, formula } = CATEGORY_CONTENT[category];
          return (
            <TopicCard key={category} title={name} icon={icon} color={category}>
              <Paragraph>{explanation}</Paragraph>
              {definition !== undefined && <Paragraph>{definition}</Paragraph>}
              <Formula
                scoreName={name}
                formula={formula}
                exampleSteps={explainScore(category, EXAMPLE_TRIALS)}
                color={category}
                isInitiallyExpanded={index === 0}
              />
            </TopicCard>
          );
        })}
      </Section>
      <Section title="The index">
        <TopicCard title="Attention Index" icon="speedometer-outline">
          <Paragraph>
            Each score is kept between 0 and 100 and rounded. The index is their plain average, so
            all five count the same.
          </Paragraph>
          <Formula
            scoreName="Attention Index"
            formula="The five scores added up ÷ 5"
            exampleSteps={explainIndex(scoreCategories(EXAMPLE_TRIALS))}
            color="primary"
          />
        </TopicCard>
      </Section>
    </>
  );
}
