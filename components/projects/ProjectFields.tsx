import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { ProjectFormValues } from '@/domain/projects/projectForm';

export function ProjectFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProjectFormValues>();
  return (
    <Card>
      <SectionHeading title={t('projects.form.project')} />
      <FormTextField
        control={control}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('site_address')}
      />
      <FormTextField
        control={control}
        name="site_address"
        label={t('projects.form.siteAddress')}
        icon="location-outline"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Card>
  );
}
