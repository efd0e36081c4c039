import { removeResidue } from './rounding';

/** Values by upper-case name. A Map has no inherited keys such as "constructor". */
export type Variables = ReadonlyMap<string, number>;

export const OPENING_VARIABLES = ['W', 'H', 'N'] as const;
export const CELL_VARIABLES = ['Si', 'Hi', 'Mi', 'Ti'] as const;

export const FUNCTIONS: ReadonlyMap<string, (value: number) => number> = new Map([
  ['FLOOR', (value: number) => Math.floor(removeResidue(value))],
  ['CEIL', (value: number) => Math.ceil(removeResidue(value))],
]);

export function isCellVariable(name: string): boolean {
  return CELL_VARIABLES.some((variable) => variable.toUpperCase() === name.toUpperCase());
}

/** Matches S1, S2 and so on: the width of one numbered section. */
export function isSectionWidthVariable(name: string): boolean {
  return /^S\d+$/i.test(name);
}

export function isBuiltInName(name: string): boolean {
  const upperCaseName = name.toUpperCase();
  return (
    OPENING_VARIABLES.some((variable) => variable === upperCaseName) ||
    FUNCTIONS.has(upperCaseName) ||
    isCellVariable(name) ||
    isSectionWidthVariable(name)
  );
}

/** Builds the variables from `[name, value]` entries. A later entry replaces an earlier one. */
export function buildVariables(entries: readonly (readonly [string, number])[]): Variables {
  return new Map(entries.map(([name, value]) => [name.toUpperCase(), value]));
}
