import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { RuleEntry } from '@/domain/series/groupRules';
import type { RuleList, SeriesFormState } from '@/hooks/catalog/useSeriesForm';

import { PaneRuleSheet } from './PaneRuleSheet';
import { ProfileSheet } from './ProfileSheet';

/** An index past the end of its list stands for a new rule. */
export type RuleTarget = Pick<RuleEntry, 'type' | 'index'>;

type Props = {
  state: SeriesFormState;
  target: RuleTarget;
  onTargetChange: (target: RuleTarget | null) => void;
};

/** Opens the sheet for one profile or pane rule, and writes its result to the series form. */
export function RuleEditor({ state, target: { type, index }, onTargetChange }: Props) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const showToast = useShowToast();
  const { constants, profiles, pane_rules } = state.values;

  function removeRule<Rule>(list: RuleList<Rule>): void {
    const restoreRule = list.remove(index);
    onTargetChange(null);
    showToast({
      message: t('catalog.rule.removed'),
      action: { label: t('common.actions.undo'), onPress: restoreRule },
    });
  }

  const canAddConstant = constants.length < FIELD_LIMITS.SeriesData.constants.maxProperties;
  const sheetProps = {
    constants,
    profiles,
    onAddConstant: canAddConstant ? state.addConstant : undefined,
    onClose: () => onTargetChange(null),
  };

  if (type === 'pane') {
    return (
      <PaneRuleSheet
        {...sheetProps}
        paneRule={pane_rules[index]}
        onSubmit={(paneRule) => state.paneRuleList.put(index, paneRule)}
        onRemove={() => removeRule(state.paneRuleList)}
      />
    );
  }
  return (
    <ProfileSheet
      {...sheetProps}
      index={index}
      onSubmit={(fields) => {
        const id = profiles[index]?.id ?? createId();
        state.profileList.put(index, { ...fields, id });
      }}
      onNext={() => onTargetChange({ type, index: index + 1 })}
      onRemove={() => removeRule(state.profileList)}
    />
  );
}
