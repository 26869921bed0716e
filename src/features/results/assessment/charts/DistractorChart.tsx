import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { filterByStimulus, measureDistractor } from '@/domain/assessment/measures';
import { getCorrectResponseTimes } from '@/domain/trial';
import { ArrowRow } from '@/runner/tasks/interference/ArrowRow';

import type { CategoryChartProps } from './chartProps';
import { ChartSection } from './ChartSection';
import { ResponseTimePlot } from './ResponseTimePlot';
import { ScatterPanel } from './ScatterPanel';
import { createTimeAxis } from './timeAxis';
import { TooFewResponsesNotice } from './TooFewResponsesNotice';

/** Correct reaction times of congruent and incongruent trials, side by side on one axis. */
export function DistractorChart({ trials, color }: CategoryChartProps): ReactNode {
  const { congruentMedianMs, incongruentMedianMs } = measureDistractor(trials);
  if (congruentMedianMs === null || incongruentMedianMs === null) {
    return (
      <TooFewResponsesNotice message="This score needs a correct answer when the arrows agree, and another when they clash." />
    );
  }

  const conditions = [
    { stimulusType: 'congruent', title: 'Arrows agree', medianMs: congruentMedianMs },
    { stimulusType: 'incongruent', title: 'Arrows clash', medianMs: incongruentMedianMs },
  ] as const;
  const getTimesMs = (stimulusType: string): number[] =>
    getCorrectResponseTimes(filterByStimulus(trials, stimulusType));
  const axis = createTimeAxis(conditions.flatMap(({ stimulusType }) => getTimesMs(stimulusType)));

  return (
    <ChartSection
      title="Your reaction times, in ms"
      textEquivalent={conditions
        .map(({ title, medianMs }) => `${title}: typically ${medianMs} ms.`)
        .join(' ')}
      legend={[
        { label: 'Correct tap', shape: 'smallDot', color },
        { label: 'Typical', shape: 'dashedLine', color: 'text' },
        { label: 'Difference', shape: 'band', color },
      ]}
    >
      <ResponseTimePlot axis={axis}>
        {conditions.map(({ stimulusType, title, medianMs }) => (
          <ScatterPanel
            key={title}
            axis={axis}
            responseTimesMs={getTimesMs(stimulusType)}
            centerMs={medianMs}
            bandMs={[congruentMedianMs, incongruentMedianMs]}
            color={color}
          >
            <View style={styles.arrows}>
              <ArrowRow stimulusType={stimulusType} direction="right" width={80} />
            </View>
            <Text variant="caption" color="textSecondary" align="center">
              {title}
            </Text>
            <Text variant="label" align="center">
              {medianMs} ms
            </Text>
          </ScatterPanel>
        ))}
      </ResponseTimePlot>
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', justifyContent: 'center', marginVertical: 2 },
});
