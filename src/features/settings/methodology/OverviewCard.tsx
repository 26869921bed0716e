import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { Paragraph } from './Paragraph';

const STAGES = [
  { count: 3, noun: 'tasks' },
  { count: 5, noun: 'scores' },
  { count: 1, noun: 'index' },
];

export function OverviewCard(): ReactNode {
  return (
    <HeroCard style={styles.card}>
      <View style={styles.introduction}>
        <Text role="heading" variant="subtitle">
          Every number, explained
        </Text>
        <Paragraph>
          Your result comes from your own taps and a few sums you can check yourself.
        </Paragraph>
      </View>
      <Divider />
      <View style={styles.stages}>
        {STAGES.map(({ count, noun }, index) => (
          <Fragment key={noun}>
            {index > 0 && <Icon name="arrow-forward" color="textSecondary" />}
            <View accessible aria-label={`${count} ${noun}`} style={styles.stage}>
              <Text variant="display">{count}</Text>
              <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {noun}
              </Text>
            </View>
          </Fragment>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  introduction: { gap: spacing.xs },
  stages: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  stage: { alignItems: 'center' },
});
