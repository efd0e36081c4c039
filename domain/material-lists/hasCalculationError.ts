import type { Opening } from '@/types/records';

export function hasCalculationError(opening: Pick<Opening, 'calculation_errors'>): boolean {
  return opening.calculation_errors.length > 0;
}
