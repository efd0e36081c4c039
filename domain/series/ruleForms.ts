import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import {
  buildScopedRule,
  isKindScope,
  type ScopedRule,
  SECTION_KINDS,
} from '@/domain/cut-list/scopes';
import { buildIntegerSchema, buildTextSchema } from '@/domain/input/fieldSchemas';
import type { AssemblySide, PaneRule, Profile, ProfileRole, Scope } from '@/types/records';

import { type FormulaValidator, validateLength, validateQuantity } from './validateFormula';

export type ProfileFields = Omit<Profile, 'id'>;
export type ProfileFormValues = z.input<ReturnType<typeof buildProfileSchema>>;
type PaneRuleFormValues = z.input<ReturnType<typeof buildPaneRuleSchema>>;
type RolePreset = Pick<ProfileFormValues, 'repetition' | 'qty_formula' | 'angle_deg' | 'side'>;

export const PROFILE_ROLES: ProfileRole[] = [
  'frame',
  'sash',
  'mullion',
  'transom',
  'bead',
  'other',
];
export const ASSEMBLY_SIDES: AssemblySide[] = ['both', 'internal', 'external'];

export const PANE_SCOPES: Scope[] = [...SECTION_KINDS, 'section', 'opening'];
export const PROFILE_SCOPES: Scope[] = [
  'opening',
  ...SECTION_KINDS,
  'section',
  'section_boundary',
  'top_light',
];

const DEFAULT_STOCK_LENGTH_MM = 6000;

/** A sash or bead continues with the kind of section that the last such profile was for. */
export function getRolePreset(role: ProfileRole, profiles: readonly Profile[]): RolePreset {
  const lastCellRule = findLastCellRule(profiles);
  const squareCut = { qty_formula: '1', angle_deg: 90, side: 'both' } as const;
  const mitredPair = { qty_formula: '2', angle_deg: 45, side: 'both' } as const;
  switch (role) {
    case 'frame':
      return { ...mitredPair, repetition: buildScopedRule('opening') };
    case 'sash': {
      const lastSashRule = findLastCellRule(profiles.filter(({ scope }) => scope !== 'fixed'));
      const repetition = lastSashRule ?? buildScopedRule('hinged');
      return { ...mitredPair, qty_formula: getLeafQuantity(2, repetition), repetition };
    }
    case 'bead': {
      const repetition = lastCellRule ?? buildScopedRule('fixed');
      return {
        ...squareCut,
        qty_formula: getLeafQuantity(2, repetition),
        side: 'internal',
        repetition,
      };
    }
    case 'mullion':
      return { ...squareCut, repetition: buildScopedRule('section_boundary') };
    case 'transom':
      return { ...squareCut, repetition: buildScopedRule('top_light') };
    case 'other':
      return { ...squareCut, repetition: lastCellRule ?? buildScopedRule('opening') };
  }
}

/** A new profile continues from the last one, because cutting tables list similar pieces together. */
export function buildNewProfileValues(previous: ProfileFields | undefined): ProfileFormValues {
  const emptyFields = { code: '', name: '', formula: '', end_angle_deg: null };
  if (previous) return { ...toProfileFormValues(previous), ...emptyFields };
  const stock_length_mm = String(DEFAULT_STOCK_LENGTH_MM);
  return { ...emptyFields, ...getRolePreset('frame', []), role: 'frame', stock_length_mm };
}

export function toProfileFormValues(profile: ProfileFields): ProfileFormValues {
  const { code, name, role, scope, leaf_count, qty_formula, formula, angle_deg, side } = profile;
  return {
    code,
    name,
    role,
    repetition: { scope, leaf_count },
    qty_formula,
    formula,
    angle_deg,
    end_angle_deg: profile.end_angle_deg === angle_deg ? null : profile.end_angle_deg,
    stock_length_mm: String(profile.stock_length_mm),
    side,
  };
}

export function buildProfileSchema(t: TFunction, constantNames: readonly string[]) {
  const limits = FIELD_LIMITS.Profile;
  return z
    .object({
      code: buildTextSchema(t, limits.code),
      name: buildTextSchema(t, limits.name),
      role: z.enum(PROFILE_ROLES),
      repetition: z.custom<ScopedRule>(),
      qty_formula: z.string().trim(),
      formula: z.string().trim(),
      angle_deg: z.literal([45, 90]),
      end_angle_deg: z.literal([45, 90]).nullable(),
      stock_length_mm: buildIntegerSchema(t, limits.stock_length_mm),
      side: z.enum(ASSEMBLY_SIDES),
    })
    .superRefine(refineFormula(t, constantNames, 'formula', validateLength))
    .superRefine(refineFormula(t, constantNames, 'qty_formula', validateQuantity))
    .transform(({ repetition, ...fields }): ProfileFields => ({ ...fields, ...repetition }));
}

/** One pane per leaf, for the kind of section that was entered last. */
export function buildNewPaneRuleValues(profiles: readonly Profile[]): PaneRuleFormValues {
  const repetition = findLastCellRule(profiles) ?? buildScopedRule('section');
  const qty_formula = getLeafQuantity(1, repetition);
  return { repetition, qty_formula, width_formula: '', height_formula: '' };
}

export function toPaneRuleFormValues({
  scope,
  leaf_count,
  ...formulas
}: PaneRule): PaneRuleFormValues {
  return { ...formulas, repetition: { scope, leaf_count } };
}

export function buildPaneRuleSchema(t: TFunction, constantNames: readonly string[]) {
  return z
    .object({
      repetition: z.custom<ScopedRule>(),
      qty_formula: z.string().trim(),
      width_formula: z.string().trim(),
      height_formula: z.string().trim(),
    })
    .superRefine(refineFormula(t, constantNames, 'width_formula', validateLength))
    .superRefine(refineFormula(t, constantNames, 'height_formula', validateLength))
    .superRefine(refineFormula(t, constantNames, 'qty_formula', validateQuantity))
    .transform(({ repetition, ...formulas }): PaneRule => ({ ...formulas, ...repetition }));
}

/** Gives the quantity for the rule `after`. It changes only if it was `countPerLeaf` per leaf. */
export function followLeafCount(
  quantity: string,
  countPerLeaf: number,
  { before, after }: { before: ScopedRule; after: ScopedRule },
): string {
  const isPerLeaf = quantity === getLeafQuantity(countPerLeaf, before);
  return isPerLeaf ? getLeafQuantity(countPerLeaf, after) : quantity;
}

function getLeafQuantity(countPerLeaf: number, rule: ScopedRule): string {
  return String(countPerLeaf * (rule.leaf_count ?? 1));
}

function refineFormula<Field extends string>(
  t: TFunction,
  constantNames: readonly string[],
  field: Field,
  validate: FormulaValidator,
) {
  return (values: Record<Field, string> & { repetition: ScopedRule }, context: z.RefinementCtx) => {
    const message = validate(t, values[field], { scope: values.repetition.scope, constantNames });
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  };
}

function findLastCellRule(profiles: readonly Profile[]): ScopedRule | undefined {
  const profile = profiles.filter(({ scope }) => isKindScope(scope)).at(-1);
  return profile && { scope: profile.scope, leaf_count: profile.leaf_count };
}
