import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { spacing } from '@/constants/theme';
import { hasCellVariables, hasLeaves, type ScopedRule } from '@/domain/cut-list/scopes';
import { listConstantNames } from '@/domain/series/constantRows';
import {
  buildNewProfileValues,
  buildProfileSchema,
  followLeafCount,
  getRolePreset,
  PROFILE_ROLES,
  PROFILE_SCOPES,
  type ProfileFields,
  toProfileFormValues,
} from '@/domain/series/ruleForms';
import type { Profile, ProfileRole } from '@/types/records';

import { type FormulaEnvironment, FormulaField } from './FormulaField';
import { FormulaHelp } from './FormulaHelp';
import { ProfileCutFields } from './ProfileCutFields';
import { ProfileSummary } from './ProfileSummary';
import { RuleSheet } from './RuleSheet';
import { ScopeFields } from './ScopeFields';

type Props = Omit<FormulaEnvironment, 'rule'> & {
  profiles: readonly Profile[];
  /** An index past the last profile adds one. */
  index: number;
  onSubmit: (fields: ProfileFields) => void;
  onNext: () => void;
  onRemove: () => void;
  onClose: () => void;
};

export function ProfileSheet({
  profiles,
  index,
  onSubmit,
  onNext,
  onRemove,
  onClose,
  ...constantProps
}: Props) {
  const { t } = useTranslation();
  const profile = profiles[index];
  const form = useForm({
    resolver: zodResolver(buildProfileSchema(t, listConstantNames(constantProps.constants))),
    defaultValues: profile ? toProfileFormValues(profile) : buildNewProfileValues(profiles.at(-1)),
  });
  const { control } = form;
  const codeInputRef = useRef<TextInput>(null);
  const role = useController({ control, name: 'role' }).field;
  const repetition = useController({ control, name: 'repetition' }).field;
  const { scope } = repetition.value;
  const formulaProps = { ...constantProps, control, rule: repetition.value };
  const canAddNext = !profile && index + 1 < FIELD_LIMITS.SeriesData.profiles.maxItems;

  function changeRole(newRole: ProfileRole): void {
    const preset = profile ? {} : getRolePreset(newRole, profiles);
    form.reset({ ...form.getValues(), ...preset, role: newRole }, { keepDefaultValues: true });
  }

  function changeRepetition(after: ScopedRule): void {
    if (role.value === 'sash' || role.value === 'bead') {
      const change = { before: repetition.value, after };
      form.setValue('qty_formula', followLeafCount(form.getValues('qty_formula'), 2, change));
    }
    repetition.onChange(after);
  }

  function submitAndClose(fields: ProfileFields): void {
    onSubmit(fields);
    onClose();
  }

  function submitAndStartNext(fields: ProfileFields): void {
    onSubmit(fields);
    onNext();
    codeInputRef.current?.focus();
    form.reset(buildNewProfileValues(fields));
  }

  return (
    <RuleSheet
      title={t('catalog.profile.title', { number: index + 1 })}
      summary={<ProfileSummary control={control} />}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={form.handleSubmit(submitAndClose)}
      onSubmitAndNext={canAddNext ? () => form.handleSubmit(submitAndStartNext)() : undefined}
      onRemove={profile && onRemove}
      onClose={onClose}
    >
      <Row isTopAligned gap={spacing.md}>
        <FormTextField
          control={control}
          name="code"
          inputRef={codeInputRef}
          label={t('catalog.profile.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('name')}
          style={styles.code}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('catalog.profile.name')}
          placeholder={t('catalog.profile.namePlaceholder')}
          style={styles.name}
        />
      </Row>
      <SelectField
        label={t('catalog.profile.role')}
        options={PROFILE_ROLES.map((value) => ({ value, label: t(`common.profileRole.${value}`) }))}
        value={role.value}
        onChange={changeRole}
      />
      <ScopeFields scopes={PROFILE_SCOPES} value={repetition.value} onChange={changeRepetition} />
      <FormulaField
        {...formulaProps}
        name="formula"
        label={t('catalog.profile.formula')}
        placeholder={t('catalog.formula.placeholder', {
          formula: hasCellVariables(scope) ? 'Si − 48' : 'H − 12',
        })}
      />
      <FormulaHelp />
      <FormulaField
        {...formulaProps}
        isQuantity
        name="qty_formula"
        label={t('catalog.rule.quantity')}
        hint={hasLeaves(scope) ? t('catalog.rule.leafQuantityHint') : undefined}
      />
      <ProfileCutFields control={control} />
    </RuleSheet>
  );
}

const styles = StyleSheet.create({
  code: { flex: 2 },
  name: { flex: 3 },
});
