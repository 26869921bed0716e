import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { filterByStimulus, measureDistractor } from '@/domain/assessment/measures';
import { getCorrectResponseTimes } from '@/domain/trial';

import type { CategoryChartProps } from './chartProps';
import { ChartSection } from './ChartSection';
import { ResponseTimePlot } from './ResponseTimePlot';
import { ScatterPanel } from './ScatterPanel';
import { createTimeAxis } from './timeAxis';
import { TooFewResponsesNotice } from './TooFewResponsesNotice';

function getArrowIcons(flanker: IconName): IconName[] {
  return [flanker, flanker, 'arrow-forward', flanker, flanker];
}

/** Correct reaction times of congruent and incongruent trials, side by side on one axis. */
export function DistractorChart({ trials, color }: CategoryChartProps): ReactNode {
  const { congruentMedianMs, incongruentMedianMs } = measureDistractor(trials);
  if (congruentMedianMs === null || incongruentMedianMs === null) {
    return (
      <TooFewResponsesNotice message="This score needs a correct answer when the arrows agree, and another when they clash." />
    );
  }

  const conditions = [
    {
      title: 'Arrows agree',
      icons: getArrowIcons('arrow-forward'),
      medianMs: congruentMedianMs,
      responseTimesMs: getCorrectResponseTimes(filterByStimulus(trials, 'congruent')),
    },
    {
      title: 'Arrows clash',
      icons: getArrowIcons('arrow-back'),
      medianMs: incongruentMedianMs,
      responseTimesMs: getCorrectResponseTimes(filterByStimulus(trials, 'incongruent')),
    },
  ];
  const axis = createTimeAxis(conditions.flatMap(({ responseTimesMs }) => responseTimesMs));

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
        {conditions.map(({ title, icons, medianMs, responseTimesMs }) => (
          <ScatterPanel
            key={title}
            axis={axis}
            responseTimesMs={responseTimesMs}
            centerMs={medianMs}
            bandMs={[congruentMedianMs, incongruentMedianMs]}
            color={color}
          >
            <View style={styles.arrows}>
              {icons.map((icon, index) => (
                <Icon key={index} name={icon} size={14} />
              ))}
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
