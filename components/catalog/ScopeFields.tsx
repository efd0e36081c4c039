import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { buildScopedRule, hasLeaves, type ScopedRule } from '@/domain/cut-list/scopes';
import { LEAF_COUNTS } from '@/domain/opening/seriesCapabilities';
import type { Scope } from '@/types/records';

type Props = { scopes: readonly Scope[]; value: ScopedRule; onChange: (rule: ScopedRule) => void };

const ANY_LEAF_COUNT = 0;

export function ScopeFields({ scopes, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        label={t('catalog.rule.repeats')}
        options={scopes.map((scope) => ({ value: scope, label: t(`catalog.scope.${scope}`) }))}
        value={value.scope}
        onChange={(scope) => onChange(buildScopedRule(scope))}
      />
      {hasLeaves(value.scope) && (
        <SegmentedControl
          label={t('catalog.rule.leaves')}
          options={[
            ...LEAF_COUNTS.map((count) => ({ value: count, label: String(count) })),
            { value: ANY_LEAF_COUNT, label: t('catalog.rule.anyLeafCount') },
          ]}
          value={value.leaf_count ?? ANY_LEAF_COUNT}
          onChange={(count) =>
            onChange({ ...value, leaf_count: count === ANY_LEAF_COUNT ? null : count })
          }
        />
      )}
    </>
  );
}
