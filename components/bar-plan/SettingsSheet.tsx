import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { formatMaterial } from '@/domain/bar-plan/describePlan';
import type { PlanSettings } from '@/domain/bar-plan/planSettings';
import {
  applySettingsForm,
  buildSettingsFormSchema,
  type SettingsFormOutput,
  toSettingsFormValues,
} from '@/domain/bar-plan/planSettingsForm';
import { roundKerfText } from '@/domain/input/fieldSchemas';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { saveSetting } from '@/services/database/repositories/settings';

type Props = {
  state: BarPlanState;
  settings: PlanSettings;
  onApply: (settings: PlanSettings) => void;
  onClose: () => void;
  /** A dialog that opens from this sheet. */
  children: ReactNode;
};

export function SettingsSheet({ state, settings, onApply, onClose, children }: Props) {
  const { t } = useTranslation();
  const { pieceGroups, views } = state.projectPlans;
  // A sync may change the groups while the form is open.
  const [groups] = useState(pieceGroups);
  const { control, formState, getValues, setValue, setFocus, handleSubmit } = useForm({
    resolver: zodResolver(buildSettingsFormSchema(t)),
    defaultValues: toSettingsFormValues(
      settings,
      state.minimumOffcutMm,
      groups.map(({ key }) => key),
    ),
  });
  const save = useDatabaseMutation(
    (store, output: SettingsFormOutput) =>
      store.transaction((tx) => saveSetting(tx, 'minimum_offcut_mm', output.minimum_offcut_mm)),
    { onSuccess: (_, output) => onApply(applySettingsForm(settings, output)) },
  );
  const submitForm = handleSubmit((output) => save.mutate(output));
  const fieldProps = {
    control,
    isMeasurement: true,
    unit: t('common.mm'),
    submitBehavior: 'submit',
  } as const;

  return (
    <FormSheet
      title={t('barPlan.settings.title')}
      isDirty={formState.isDirty}
      save={save}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        {...fieldProps}
        name="stock_length_mm"
        label={t('barPlan.settings.barLength')}
        hint={t('barPlan.settings.barLengthHint')}
        placeholder={[...new Set(groups.map(({ group }) => group.stock_length_mm))].join(' / ')}
        onSubmitEditing={() => setFocus('kerf_mm')}
      />
      <Row isTopAligned gap={spacing.md}>
        <FormTextField
          {...fieldProps}
          name="kerf_mm"
          label={t('barPlan.settings.kerf')}
          hint={t('barPlan.settings.kerfHint')}
          keyboardType="decimal-pad"
          onBlur={() =>
            setValue('kerf_mm', roundKerfText(getValues('kerf_mm')), { shouldDirty: true })
          }
          onSubmitEditing={() => setFocus('end_trim_mm')}
          style={layoutStyles.fill}
        />
        <FormTextField
          {...fieldProps}
          name="end_trim_mm"
          label={t('barPlan.settings.endTrim')}
          hint={t('barPlan.settings.endTrimHint')}
          onSubmitEditing={() => setFocus('minimum_offcut_mm')}
          style={layoutStyles.fill}
        />
      </Row>
      <FormTextField
        {...fieldProps}
        name="minimum_offcut_mm"
        label={t('barPlan.settings.minimumOffcut')}
        hint={t('barPlan.settings.minimumOffcutHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <CollapsibleCard
        title={t('barPlan.settings.groupLengths')}
        hasError={!!formState.errors.groups}
        isInitiallyExpanded={Object.keys(settings.groupStockLengths).length > 0}
      >
        {groups.map(({ key, group, supplierName }, index) => (
          <FormTextField
            {...fieldProps}
            key={key}
            name={`groups.${index}.stock_length_mm`}
            label={`${formatMaterial(t, group)} · ${supplierName}`}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
        ))}
      </CollapsibleCard>
      {views.length > 0 && (
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t('barPlan.settings.replanHint')}
        </AppText>
      )}
      {children}
    </FormSheet>
  );
}
