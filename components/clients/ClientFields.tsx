import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import type { ProjectFormValues } from '@/domain/projects/projectForm';
import type { Client } from '@/types/records';

import { ClientSuggestions } from './ClientSuggestions';

type Props = { isNewClient: boolean; onSelect: (client: Client) => void };

export function ClientFields({ isNewClient, onSelect }: Props) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProjectFormValues>();
  const name = useWatch({ control, name: 'client.name' }).trim();
  return (
    <>
      <FormTextField
        control={control}
        name="client.name"
        label={t('projects.client.name')}
        hint={isNewClient ? undefined : t('projects.client.editHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('client.phone')}
      />
      {isNewClient && name !== '' && <ClientSuggestions name={name} onSelect={onSelect} />}
      <FormTextField
        control={control}
        name="client.phone"
        label={t('projects.client.phone')}
        keyboardType="phone-pad"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="client.notes"
        label={t('projects.client.notes')}
        multiline
      />
    </>
  );
}
