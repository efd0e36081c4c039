import type { TFunction } from 'i18next';

import type { ScopedRule } from '@/domain/cut-list/scopes';
import { evaluateFormula } from '@/domain/formula/evaluateFormula';
import { formatNumber } from '@/domain/formula/formatFormula';
import { roundLength } from '@/domain/formula/rounding';

import { type ConstantRow, parseConstants } from './constantRows';
import { getSampleVariables, SAMPLE_SIZE } from './sampleOpening';

/** "In a 1200 × 1000 frame: 603 mm", or undefined if the formula gives no length there. */
export function formatLengthExample(
  t: TFunction,
  formula: string,
  rule: ScopedRule,
  constants: readonly ConstantRow[],
): string | undefined {
  const { value } = evaluateFormula(formula, getSampleVariables(rule, parseConstants(constants)));
  if (value === null) return undefined;
  return t('catalog.formula.example', { ...SAMPLE_SIZE, length: formatNumber(roundLength(value)) });
}
