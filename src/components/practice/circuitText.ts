import { MINUTE_MS } from '@/core/dates';
import type { Category } from '@/domain/category';
import { CIRCUIT_DRILL_COUNTS } from '@/domain/practice/circuit';
import { DRILL_DURATION_MS } from '@/domain/practice/levels';
import type { CircuitLength } from '@/domain/practice/records';

import { CATEGORY_CONTENT } from '../content/categories';
import { CIRCUIT_LENGTH_NAMES } from '../content/drills';

export function getCircuitName(length: CircuitLength): string {
  return `${CIRCUIT_LENGTH_NAMES[length]} circuit`;
}

export function getCircuitMinutes(length: CircuitLength): number {
  return (CIRCUIT_DRILL_COUNTS[length] * DRILL_DURATION_MS) / MINUTE_MS;
}

export function describeCircuitTarget(targetCategory: Category | null): string {
  return targetCategory ? `${CATEGORY_CONTENT[targetCategory].name} first` : 'a balanced set';
}
