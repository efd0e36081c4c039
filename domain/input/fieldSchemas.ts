import type { TFunction } from 'i18next';
import { z } from 'zod';

export type NumberRange = { minimum: number; maximum: number };
export type TextLimits = { minLength?: number; maxLength: number };
type Unit = 'mm' | 'count';

// Digits, with optional spaces between thousands and an optional "mm".
const INTEGER_PATTERN = /^([+-]?)\s*(\d+|\d{1,3}(?:\s\d{3})+)\s*(?:mm)?$/i;

/**
 * Parses "1200", "1 200" or "1200 mm". Returns null for anything else, including "1.200" and
 * "120,5", whose separator may mark thousands or decimals.
 */
export function parseInteger(text: string): number | null {
  const match = INTEGER_PATTERN.exec(text.trim().replace(/^[−–]/, '-'));
  if (!match?.[2]) return null;
  const magnitude = Number(match[2].replace(/\s/g, ''));
  return match[1] === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/** Parses a number with a decimal point or a decimal comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/\s*mm$/i, '')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** A required text input that holds an integer within `range`. */
export function buildIntegerSchema(t: TFunction, range: NumberRange, unit: Unit = 'mm') {
  const rangeMessage = t(
    unit === 'mm' ? 'common.validation.rangeMm' : 'common.validation.range',
    range,
  );
  const formatMessage = t(
    unit === 'mm' ? 'common.validation.wholeMm' : 'common.validation.wholeNumber',
    range,
  );
  return z.string().transform((text, context) => {
    const value = parseInteger(text);
    if (value !== null && value >= range.minimum && value <= range.maximum) return value;
    const isMalformed = value === null && text.trim() !== '';
    context.addIssue({ code: 'custom', message: isMalformed ? formatMessage : rangeMessage });
    return z.NEVER;
  });
}

/** Like buildIntegerSchema, but a blank input gives null. */
export function buildOptionalIntegerSchema(t: TFunction, range: NumberRange, unit: Unit = 'mm') {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(buildIntegerSchema(t, range, unit).nullable());
}

/** A trimmed text input within `limits`. U+0000 is removed, since PostgreSQL cannot store it. */
export function buildTextSchema(t: TFunction, { minLength = 0, maxLength }: TextLimits) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .min(minLength, t('common.validation.required'))
    .max(maxLength, t('common.validation.tooLong', { maximum: maxLength }));
}

/** A saw kerf. A fraction rounds up, because a plan with too small a kerf overfills its bars. */
export function buildKerfSchema(t: TFunction, range: NumberRange) {
  return z.string().transform(roundKerfText).pipe(buildIntegerSchema(t, range));
}

/** Gives the text that a kerf field shows once editing ends: "3,5" becomes "4". */
export function roundKerfText(text: string): string {
  const value = parseDecimal(text);
  return value === null || value < 0 ? text : String(Math.ceil(value));
}
