import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildTextSchema } from '@/domain/input/fieldSchemas';
import { useCompanyUpdate } from '@/hooks/settings/useCompanyUpdate';
import type { Company } from '@/types/records';

type Props = { company: Company; onClose: () => void };

export function CompanyNameSheet({ company, onClose }: Props) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: buildTextSchema(t, FIELD_LIMITS.CompanyData.name) })),
    defaultValues: { name: company.name },
  });
  const update = useCompanyUpdate(company, onClose);
  const submitForm = handleSubmit((changes) => update.mutate(changes));

  return (
    <FormSheet
      title={t('account.fields.companyName')}
      isDirty={formState.isDirty}
      save={update}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        isLabelHidden
        autoFocus
        control={control}
        name="name"
        label={t('account.fields.companyName')}
        hint={t('settings.company.nameHint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
