import { FIELD_LIMITS } from '@/constants/fieldLimits';
import type { CalculationError, CutPiece, Profile } from '@/types/records';

import { buildCalculationError } from './calculationError';
import { evaluateLength, evaluateQuantity, type RuleResult } from './evaluateRule';
import { listRepetitions, type Layout } from './listRepetitions';

export type CalculatedPiece = Omit<CutPiece, 'id'>;

/** Gives one profile's pieces, with equal lengths merged, or its first error. */
export function calculatePieces(
  profile: Profile,
  layout: Layout,
  openingQuantity: number,
): CalculatedPiece[] | CalculationError {
  const quantityByLength = new Map<number, number>();
  for (const { variables, section_index } of listRepetitions(profile, layout)) {
    const details = {
      profile_code: profile.code,
      profile_name: profile.name || null,
      section_index: layout.sections.length > 1 ? section_index : null,
    };
    const quantity = evaluateQuantity(profile.qty_formula, variables);
    if (!quantity.isValid) return buildResultError('invalid_quantity', quantity, details);
    if (quantity.value === 0) continue;

    const length = evaluateLength(profile.formula, variables, profile.stock_length_mm);
    if (!length.isValid) return buildResultError('invalid_length', length, details);

    const total = (quantityByLength.get(length.value) ?? 0) + quantity.value * openingQuantity;
    if (total > FIELD_LIMITS.CutPiece.qty.maximum) {
      return buildCalculationError('invalid_quantity', { ...details, value: total });
    }
    quantityByLength.set(length.value, total);
  }
  return Array.from(quantityByLength, ([length_mm, qty]) => buildPiece(profile, length_mm, qty));
}

/** A result that is not finite is an invalid length or quantity; any other failure is the formula's. */
function buildResultError(
  code: 'invalid_length' | 'invalid_quantity',
  { value, formulaError }: RuleResult,
  details: Partial<CalculationError>,
): CalculationError {
  const isFormulaInvalid =
    formulaError !== null && !['division_by_zero', 'overflow'].includes(formulaError.code);
  return buildCalculationError(isFormulaInvalid ? 'invalid_formula' : code, { ...details, value });
}

export function getCutAngles(profile: Profile): Pick<CutPiece, 'angle_deg' | 'end_angle_deg'> {
  return {
    angle_deg: profile.angle_deg,
    end_angle_deg: profile.end_angle_deg ?? profile.angle_deg,
  };
}

function buildPiece(profile: Profile, length_mm: number, qty: number): CalculatedPiece {
  return {
    profile_id: profile.id,
    code: profile.code,
    name: profile.name,
    role: profile.role,
    side: profile.side,
    length_mm,
    qty,
    ...getCutAngles(profile),
    stock_length_mm: profile.stock_length_mm,
  };
}
