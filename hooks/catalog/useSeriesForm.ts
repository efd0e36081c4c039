import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useFieldArray, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildSeriesSchema,
  type SeriesContent,
  type SeriesFormValues,
} from '@/domain/series/seriesForm';
import type { PaneRule, Profile } from '@/types/records';

type SeriesForm = UseFormReturn<SeriesFormValues, unknown, SeriesContent>;

export type RuleList<Rule> = {
  /** Replaces the rule at `index`, or appends one if `index` is past the end. */
  put: (index: number, rule: Rule) => void;
  /** Returns the function that undoes the removal. */
  remove: (index: number) => () => void;
};

export type SeriesFormState = ReturnType<typeof useSeriesForm>;

/** `draftValues` are unsaved changes to `savedValues` from an earlier visit. */
export function useSeriesForm(savedValues: SeriesFormValues, draftValues: SeriesFormValues | null) {
  const { t } = useTranslation();
  const form: SeriesForm = useForm({
    resolver: zodResolver(buildSeriesSchema(t)),
    defaultValues: draftValues ?? savedValues,
    mode: 'onTouched',
  });
  const { control } = form;
  const values = useWatch({ control, compute: (current: SeriesFormValues) => current });
  const constantArray = useFieldArray({ control, name: 'constants' });

  function addConstant(name: string): void {
    constantArray.append({ name, value: '' }, { shouldFocus: false });
    // The error on the missing value expands the constants card.
    void form.trigger('constants');
  }

  return {
    form,
    values,
    hasUnsavedChanges: !dequal(values, savedValues),
    constantArray,
    addConstant,
    profileList: buildRuleList<Profile>(
      () => form.getValues('profiles'),
      (profiles) => form.setValue('profiles', profiles, { shouldValidate: true }),
    ),
    paneRuleList: buildRuleList<PaneRule>(
      () => form.getValues('pane_rules'),
      (paneRules) => form.setValue('pane_rules', paneRules, { shouldValidate: true }),
    ),
  };
}

function buildRuleList<Rule>(
  getRules: () => Rule[],
  setRules: (rules: Rule[]) => void,
): RuleList<Rule> {
  function spliceRules(index: number, deleteCount: number, inserted: Rule[]): Rule[] {
    const rules = [...getRules()];
    const removed = rules.splice(index, deleteCount, ...inserted);
    setRules(rules);
    return removed;
  }
  return {
    put: (index, rule) => void spliceRules(index, 1, [rule]),
    remove(index) {
      const removed = spliceRules(index, 1, []);
      return () => void spliceRules(index, 0, removed);
    },
  };
}
