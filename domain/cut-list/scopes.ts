import type { Cell } from '@/domain/opening/listCells';
import type { Profile, Scope, SectionKind } from '@/types/records';

/** What profiles and pane rules share: where in an opening they repeat. */
export type ScopedRule = Pick<Profile, 'scope' | 'leaf_count'>;

export const SECTION_KINDS: readonly SectionKind[] = ['fixed', 'sliding', 'hinged'];

export function isKindScope(scope: Scope): scope is SectionKind {
  return SECTION_KINDS.some((kind) => kind === scope);
}

/** Tells whether Si, Hi, Mi and Ti have values in `scope`. */
export function hasCellVariables(scope: Scope): boolean {
  return scope !== 'opening' && scope !== 'section_boundary';
}

/** A rule with a null `leaf_count` applies to every leaf count of its kind. */
export function appliesToCell(rule: ScopedRule, cell: Pick<Cell, 'kind' | 'leaf_count'>): boolean {
  return rule.scope === cell.kind && (rule.leaf_count ?? cell.leaf_count) === cell.leaf_count;
}

export function hasLeaves(scope: Scope): boolean {
  return scope === 'sliding' || scope === 'hinged';
}

/** Gives `scope` with its usual leaf count. */
export function buildScopedRule(scope: Scope): ScopedRule {
  if (!isKindScope(scope)) return { scope, leaf_count: null };
  return { scope, leaf_count: scope === 'sliding' ? 2 : 1 };
}
