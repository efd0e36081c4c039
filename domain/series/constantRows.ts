import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isBuiltInName } from '@/domain/formula/names';
import { parseDecimal } from '@/domain/input/fieldSchemas';
import type { Series } from '@/types/records';

/** A constant as it is typed. */
export type ConstantRow = { name: string; value: string };

// These two repeat the server's ConstantName, whose key constraints fieldLimits does not carry.
const NAME_PATTERN = /^[A-Za-z][A-Za-z0-9_]*$/;
const MAX_NAME_LENGTH = 40;
const MAX_MAGNITUDE = 100_000;

// As a key of `constants`, such a name would shadow a method of the object.
const OBJECT_KEYS = new Set(
  Object.getOwnPropertyNames(Object.prototype).map((key) => key.toUpperCase()),
);

export function toConstantRows(constants: Series['constants']): ConstantRow[] {
  return Object.entries(constants)
    .map(([name, value]) => ({ name, value: String(value) }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function formatConstants(constants: Series['constants']): string {
  return toConstantRows(constants)
    .map(({ name, value }) => `${name} = ${value}`)
    .join(', ');
}

export function listConstantNames(rows: readonly ConstantRow[]): string[] {
  return [...new Set(rows.map((row) => row.name.trim()).filter(isValidConstantName))];
}

/** Leaves out the rows whose name or value is not valid yet. */
export function parseConstants(rows: readonly ConstantRow[]): Series['constants'] {
  return Object.fromEntries(
    rows.flatMap((row) => {
      const name = row.name.trim();
      const value = parseValue(row.value);
      return value !== null && isValidConstantName(name) ? [[name, value]] : [];
    }),
  );
}

export function isValidConstantName(name: string): boolean {
  return findNameError(name) === null;
}

/** A row that is entirely blank is ignored. */
export function buildConstantsSchema(t: TFunction) {
  return z.array(z.object({ name: z.string(), value: z.string() })).superRefine((rows, context) => {
    const upperCaseNames = rows.map((row) => row.name.trim().toUpperCase());
    rows.forEach((row, index) => {
      const name = row.name.trim();
      if (name === '' && row.value.trim() === '') return;
      const isRepeated = upperCaseNames.indexOf(name.toUpperCase()) < index;
      const nameError = findNameError(name) ?? (isRepeated ? 'repeated' : null);
      if (nameError) {
        const message = t(`catalog.constants.error.${nameError}`, {
          name,
          maximum: MAX_NAME_LENGTH,
        });
        context.addIssue({ code: 'custom', path: [index, 'name'], message });
      }
      if (parseValue(row.value) === null) {
        const message = t('catalog.constants.error.value');
        context.addIssue({ code: 'custom', path: [index, 'value'], message });
      }
    });
  });
}

function findNameError(name: string) {
  if (name === '') return 'required';
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  if (isBuiltInName(name)) return 'builtIn';
  if (OBJECT_KEYS.has(name.toUpperCase())) return 'reserved';
  return NAME_PATTERN.test(name) ? null : 'pattern';
}

function parseValue(text: string): number | null {
  const value = parseDecimal(text);
  return value !== null && Math.abs(value) <= MAX_MAGNITUDE ? value : null;
}
