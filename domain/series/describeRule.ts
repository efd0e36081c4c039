import type { TFunction } from 'i18next';

import { formatFormula } from '@/domain/formula/formatFormula';
import { formatPieceName } from '@/domain/material-lists/buildCuttingList';
import type { Profile } from '@/types/records';

import type { RuleEntry } from './groupRules';

export function formatProfileTitle(t: TFunction, profile: Profile): string {
  return `${profile.code} · ${formatPieceName(t, profile)}`;
}

/** The texts of one line of a cutting table. */
export function describeRule(
  t: TFunction,
  { type, rule }: RuleEntry,
): { title: string; formulas: string[]; detail: string } {
  const quantity = `${t('catalog.rule.quantity')} ${formatFormula(rule.qty_formula)}`;
  if (type === 'pane') {
    const formulas = [
      `${t('catalog.pane.width')}: ${formatFormula(rule.width_formula)}`,
      `${t('catalog.pane.height')}: ${formatFormula(rule.height_formula)}`,
    ];
    return { title: t('catalog.pane.title'), formulas, detail: quantity };
  }
  const bar = t('catalog.profile.bar', { length: rule.stock_length_mm });
  const side = rule.side === 'both' ? null : t(`common.side.${rule.side}`);
  return {
    title: formatProfileTitle(t, rule),
    formulas: [formatFormula(rule.formula)],
    detail: [quantity, bar, side].filter(Boolean).join(' · '),
  };
}
