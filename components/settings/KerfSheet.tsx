import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildKerfSchema, roundKerfText } from '@/domain/input/fieldSchemas';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { saveSetting } from '@/services/database/repositories/settings';

type Props = { kerfMm: number; onClose: () => void };

export function KerfSheet({ kerfMm, onClose }: Props) {
  const { t } = useTranslation();
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ kerf: buildKerfSchema(t, FIELD_LIMITS.BarPlanData.kerf_mm) })),
    defaultValues: { kerf: String(kerfMm) },
  });
  const save = useDatabaseMutation(
    (store, kerf: number) => store.transaction((tx) => saveSetting(tx, 'default_kerf_mm', kerf)),
    { onSuccess: onClose },
  );
  const submitForm = handleSubmit(({ kerf }) => save.mutate(kerf));

  return (
    <FormSheet
      title={t('settings.kerf.title')}
      isDirty={formState.isDirty}
      save={save}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        isMeasurement
        isLabelHidden
        autoFocus
        control={control}
        name="kerf"
        label={t('settings.kerf.title')}
        hint={t('settings.kerf.hint')}
        unit={t('common.mm')}
        keyboardType="decimal-pad"
        returnKeyType="done"
        onBlur={() => setValue('kerf', roundKerfText(getValues('kerf')), { shouldDirty: true })}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
