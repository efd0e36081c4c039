import type { TFunction } from 'i18next';

import type { SeriesRules } from '@/domain/cut-list/calculateCutList';
import type { PaneRule, Profile } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { formatScope } from './describeSeries';

/** `index` is the rule's position in the series' `profiles` or `pane_rules`. */
export type RuleEntry =
  | { type: 'profile'; rule: Profile; index: number }
  | { type: 'pane'; rule: PaneRule; index: number };

/** Groups profiles and pane rules by where they repeat, as a catalogue's cutting tables do. `key` is the title. */
export function groupRules(
  t: TFunction,
  series: Pick<SeriesRules, 'profiles' | 'pane_rules'>,
): { key: string; rows: RuleEntry[] }[] {
  const entries: RuleEntry[] = [
    ...series.profiles.map((rule, index) => ({ type: 'profile', rule, index }) as const),
    ...series.pane_rules.map((rule, index) => ({ type: 'pane', rule, index }) as const),
  ];
  const groups = groupBy(entries, ({ rule }) => formatScope(t, rule));
  return Array.from(groups, ([key, rows]) => ({ key, rows }));
}
