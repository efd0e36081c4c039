import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientCard } from '@/components/clients/ClientCard';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { VariantsCard } from '@/components/variants/VariantsCard';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import {
  buildProjectFormSchema,
  createBlankProjectRecords,
  type ProjectFormOutput,
  type ProjectRecords,
  toProjectFormValues,
  toProjectRecords,
} from '@/domain/projects/projectForm';
import type { VariantUsage } from '@/domain/variant/variantRemoval';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { saveProject } from '@/services/database/repositories/projects';
import type { Variant } from '@/types/records';

import { ProjectFields } from './ProjectFields';

type Props = {
  /** The project to edit, which must not change while the form is open. Omit it to create one. */
  stored?: ProjectRecords & VariantUsage;
  onSaved: (projectId: string) => void;
};

export function ProjectForm({ stored, onSaved }: Props) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const [initialRecords] = useState(() => stored ?? createBlankProjectRecords(t, createId));
  const [storedClient, setStoredClient] = useState(stored?.client ?? null);
  const projectId = initialRecords.project.id;
  const form = useForm({
    resolver: zodResolver(buildProjectFormSchema(t)),
    defaultValues: toProjectFormValues(initialRecords),
  });
  const { field: variantsField } = useController({ control: form.control, name: 'variants' });
  const { value: variants, onChange: setVariants } = variantsField;
  const { allowLeaving, discardDialog } = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useDatabaseMutation(saveProject, {
    onError: useShowSaveError(),
    onSuccess() {
      allowLeaving();
      onSaved(projectId);
    },
  });

  function submitForm(output: ProjectFormOutput): void {
    save.mutate({
      before: { project: null, variants: [], ...stored, client: storedClient },
      after: toProjectRecords(projectId, output),
    });
  }

  function saveVariant(variant: Variant): void {
    const variantsById = new Map(variants.map((other) => [other.id, other]));
    setVariants([...variantsById.set(variant.id, variant).values()]);
  }

  return (
    <FormProvider {...form}>
      <FormScrollView>
        <ClientCard storedClient={storedClient} onStoredClientChange={setStoredClient} />
        <ProjectFields />
        <VariantsCard
          projectId={projectId}
          usage={{ openingCounts: {}, cutVariantIds: [], ...stored, variants }}
          onSave={saveVariant}
          onRemove={(variant) => setVariants(variants.filter(({ id }) => id !== variant.id))}
        />
      </FormScrollView>
      <Footer>
        <Button
          label={t('common.actions.save')}
          isLoading={save.isPending}
          onPress={form.handleSubmit(submitForm)}
        />
      </Footer>
      {discardDialog}
    </FormProvider>
  );
}
