import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import {
  createBlankClient,
  type ProjectFormValues,
  toClientValues,
} from '@/domain/projects/projectForm';
import type { Client } from '@/types/records';

import { ClientFields } from './ClientFields';
import { ClientPickerSheet } from './ClientPickerSheet';
import { ClientSummary } from './ClientSummary';

type Props = {
  /** The chosen client as it is stored, or null while a new one is entered. */
  storedClient: Client | null;
  onStoredClientChange: (client: Client | null) => void;
};

/** The client part of the project form. It must be inside that form's FormProvider. */
export function ClientCard({ storedClient, onStoredClientChange }: Props) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const { setValue, clearErrors } = useFormContext<ProjectFormValues>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  function showClient(client: Client): void {
    setValue('client', toClientValues(client), { shouldDirty: true });
    clearErrors('client');
    setIsPickerVisible(false);
    setIsEditing(false);
  }

  function selectClient(client: Client): void {
    showClient(client);
    onStoredClientChange(client);
  }

  function createClient(name: string): void {
    showClient({ ...createBlankClient(createId()), name });
    onStoredClientChange(null);
  }

  return (
    <Card>
      <SectionHeading
        title={t('projects.client.heading')}
        trailing={
          <Button
            variant="text"
            icon="search-outline"
            label={t(storedClient ? 'projects.client.change' : 'projects.client.choose')}
            onPress={() => setIsPickerVisible(true)}
          />
        }
      />
      {storedClient && !isEditing ? (
        <ClientSummary client={storedClient} onEdit={() => setIsEditing(true)} />
      ) : (
        <ClientFields isNewClient={!storedClient} onSelect={selectClient} />
      )}
      {isPickerVisible && (
        <ClientPickerSheet
          onSelect={selectClient}
          onCreate={createClient}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Card>
  );
}
