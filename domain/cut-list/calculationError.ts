import type { TFunction } from 'i18next';

import { formatNumber } from '@/domain/formula/formatFormula';
import type { CalculationError } from '@/types/records';

import { translatePieceName } from './translatePieceName';

export function buildCalculationError(
  code: CalculationError['code'],
  details: Partial<CalculationError> = {},
): CalculationError {
  return {
    profile_code: null,
    profile_name: null,
    section_index: null,
    value: null,
    ...details,
    code,
  };
}

/** Gives the message, then the piece's name, section and value in parentheses where known. */
export function formatCalculationError(t: TFunction, error: CalculationError): string {
  const message = t(`calculation.error.${error.code}`, { code: error.profile_code });
  const details = [
    error.profile_name && translatePieceName(t, error.profile_name),
    error.section_index !== null && t('calculation.section', { number: error.section_index + 1 }),
    error.value !== null && formatValue(error.code, error.value),
  ].filter(Boolean);
  return details.length > 0 ? `${message} (${details.join(', ')})` : message;
}

function formatValue(code: CalculationError['code'], value: number): string {
  return code === 'invalid_quantity' ? formatNumber(value) : `${formatNumber(value)} mm`;
}
