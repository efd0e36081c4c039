import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { colors } from '@/constants/theme';
import { buildVariantFormSchema, toVariantFormValues } from '@/domain/variant/variantForm';
import { getRemovalError, type VariantUsage } from '@/domain/variant/variantRemoval';
import type { Variant } from '@/types/records';

import { VariantFields } from './VariantFields';

export type VariantActions = {
  onSave: (variant: Variant) => void | Promise<void>;
  onRemove: (variant: Variant) => void;
};

type Props = VariantActions & { variant: Variant; usage: VariantUsage; onClose: () => void };

export function VariantSheet({ variant, usage, onSave, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const otherNames = usage.variants.filter(({ id }) => id !== variant.id).map(({ name }) => name);
  const isNew = otherNames.length === usage.variants.length;
  const cutVariant = usage.cutVariantIds.includes(variant.id) ? variant : undefined;
  const removalError = getRemovalError(usage, variant.id);
  const form = useForm({
    resolver: zodResolver(buildVariantFormSchema(t, otherNames, cutVariant)),
    defaultValues: toVariantFormValues(t, variant),
  });
  const save = useMutation({
    mutationFn: async (editedVariant: Variant) => onSave(editedVariant),
    onSuccess: onClose,
  });

  function removeVariant(): void {
    onClose();
    onRemove(variant);
  }

  return (
    <FormSheet
      title={t(isNew ? 'projects.variant.newTitle' : 'projects.variant.editTitle')}
      isDirty={form.formState.isDirty}
      save={save}
      onSubmit={form.handleSubmit((values) => save.mutate({ ...variant, ...values }))}
      onClose={onClose}
    >
      <VariantFields
        form={form}
        affectedOpeningCount={cutVariant ? 0 : (usage.openingCounts[variant.id] ?? 0)}
      />
      {!isNew && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('projects.variant.remove')}
          disabled={removalError !== null}
          onPress={removeVariant}
        />
      )}
      {!isNew && removalError && (
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t(`projects.variant.cannotRemove.${removalError}`)}
        </AppText>
      )}
    </FormSheet>
  );
}
