import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasLeaves, type ScopedRule } from '@/domain/cut-list/scopes';
import { listConstantNames } from '@/domain/series/constantRows';
import {
  buildNewPaneRuleValues,
  buildPaneRuleSchema,
  followLeafCount,
  PANE_SCOPES,
  toPaneRuleFormValues,
} from '@/domain/series/ruleForms';
import type { PaneRule, Profile } from '@/types/records';

import { type FormulaEnvironment, FormulaField } from './FormulaField';
import { FormulaHelp } from './FormulaHelp';
import { RuleSheet } from './RuleSheet';
import { ScopeFields } from './ScopeFields';

type Props = Omit<FormulaEnvironment, 'rule'> & {
  /** Undefined adds a rule. */
  paneRule: PaneRule | undefined;
  profiles: readonly Profile[];
  onSubmit: (paneRule: PaneRule) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function PaneRuleSheet({
  paneRule,
  profiles,
  onSubmit,
  onRemove,
  onClose,
  ...constantProps
}: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildPaneRuleSchema(t, listConstantNames(constantProps.constants))),
    defaultValues: paneRule ? toPaneRuleFormValues(paneRule) : buildNewPaneRuleValues(profiles),
  });
  const repetition = useController({ control: form.control, name: 'repetition' }).field;
  const formulaProps = { ...constantProps, control: form.control, rule: repetition.value };

  function changeRepetition(after: ScopedRule): void {
    const change = { before: repetition.value, after };
    form.setValue('qty_formula', followLeafCount(form.getValues('qty_formula'), 1, change));
    repetition.onChange(after);
  }

  function submitAndClose(rule: PaneRule): void {
    onSubmit(rule);
    onClose();
  }

  return (
    <RuleSheet
      title={t('catalog.pane.title')}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={form.handleSubmit(submitAndClose)}
      onRemove={paneRule && onRemove}
      onClose={onClose}
    >
      <ScopeFields scopes={PANE_SCOPES} value={repetition.value} onChange={changeRepetition} />
      <FormulaField
        {...formulaProps}
        name="width_formula"
        label={t('catalog.pane.widthFormula')}
        placeholder={t('catalog.formula.placeholder', { formula: 'Si − 110' })}
      />
      <FormulaField
        {...formulaProps}
        name="height_formula"
        label={t('catalog.pane.heightFormula')}
        placeholder={t('catalog.formula.placeholder', { formula: 'Hi − 110' })}
      />
      <FormulaField
        {...formulaProps}
        isQuantity
        name="qty_formula"
        label={t('catalog.rule.quantity')}
        hint={hasLeaves(repetition.value.scope) ? t('catalog.rule.leafQuantityHint') : undefined}
      />
      <FormulaHelp />
    </RuleSheet>
  );
}
