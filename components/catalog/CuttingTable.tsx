import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { groupRules, type RuleEntry } from '@/domain/series/groupRules';
import { validateRule } from '@/domain/series/validateFormula';
import type { Series } from '@/types/records';

import { GroupHeading } from './GroupHeading';
import { RuleRow } from './RuleRow';

type Props = {
  series: Pick<Series, 'profiles' | 'pane_rules'>;
  constantNames: readonly string[];
  header: ReactNode;
  footer?: ReactElement;
  onRulePress?: (entry: RuleEntry) => void;
};

/** A series' profiles and pane rules, in one card for each place where they repeat. */
export function CuttingTable({ series, constantNames, onRulePress, ...listProps }: Props) {
  const { t } = useTranslation();
  return (
    <CardSectionList
      {...listProps}
      isForm
      groups={groupRules(t, series)}
      getRowKey={(entry: RuleEntry) => `${entry.type}:${entry.index}`}
      renderGroupHeader={(group) => <GroupHeading title={group.key} />}
      renderRow={(entry) => (
        <RuleRow
          entry={entry}
          error={validateRule(t, entry.rule, constantNames)}
          onPress={onRulePress && (() => onRulePress(entry))}
        />
      )}
    />
  );
}
