import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { PRODUCT_IDS } from '@/domain/entitlement';

import { PLAN_OPTION_HEIGHT } from './PlanOption';

/** Reserves the height of the plans, so that the layout does not shift when they load. */
export function PlanSkeleton(): ReactNode {
  return PRODUCT_IDS.map((productId) => <Card key={productId} style={styles.plan} />);
}

const styles = StyleSheet.create({
  plan: { height: PLAN_OPTION_HEIGHT },
});
