import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DRILL_CONTENT } from '@/components/content/drills';
import { filterByTask, measureConsistency } from '@/domain/assessment/measures';
import { getCorrectResponseTimes } from '@/domain/trial';

import type { CategoryChartProps } from './chartProps';
import { ChartSection } from './ChartSection';
import { SeriesHeading } from './SeriesHeading';
import { SpreadPlot } from './SpreadPlot';
import { TooFewResponsesNotice } from './TooFewResponsesNotice';

/** A plot of correct reaction times for each task that counts toward the score. */
export function ConsistencyChart({ trials, color }: CategoryChartProps): ReactNode {
  const { signalSpread, interferenceSpread } = measureConsistency(trials);
  const taskSpreads = [
    { task: 'signal', spread: signalSpread },
    { task: 'interference', spread: interferenceSpread },
  ] as const;
  const series = taskSpreads.flatMap(({ task, spread }) => {
    if (!spread) return [];
    return {
      title: DRILL_CONTENT[task].name,
      summary: `${Math.round(spread.meanMs)} ms, give or take ${Math.round(spread.standardDeviationMs)}`,
      responseTimesMs: getCorrectResponseTimes(filterByTask(trials, task)),
      spread,
    };
  });

  if (series.length === 0) {
    return (
      <TooFewResponsesNotice message="This score needs at least two correct taps in Signal Watch or in Interference." />
    );
  }
  return (
    <ChartSection
      title="Your reaction times, in ms"
      textEquivalent={series.map(({ title, summary }) => `${title}: ${summary}.`).join(' ')}
      legend={[
        { label: 'Correct tap', shape: 'smallDot', color },
        { label: 'Average', shape: 'dashedLine', color: 'text' },
        { label: 'Spread', shape: 'band', color },
      ]}
    >
      {series.map(({ title, summary, responseTimesMs, spread }) => (
        <View key={title}>
          <SeriesHeading title={title} summary={summary} />
          <SpreadPlot responseTimesMs={responseTimesMs} spread={spread} color={color} />
        </View>
      ))}
    </ChartSection>
  );
}
