import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/themes';

import { Divider } from '../Divider';
import type { CalculationStep } from './calculation';
import { CalculationRow } from './CalculationRow';

interface CalculationTableProps {
  steps: readonly CalculationStep[];
  /** The colour of the score. */
  color: ColorName;
}

/** The arithmetic behind a score, one step a row. Place it in a card. */
export function CalculationTable({ steps, color }: CalculationTableProps): ReactNode {
  return (
    <View>
      {steps.map((step, index) => (
        <Fragment key={step.label}>
          {index > 0 && <Divider />}
          <CalculationRow step={step} resultColor={step === steps.at(-1) ? color : undefined} />
        </Fragment>
      ))}
    </View>
  );
}
