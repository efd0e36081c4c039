import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import { parseColor } from '@/domain/variant/parseColor';
import type { VariantFormValues } from '@/domain/variant/variantForm';

import { ColorPresets } from './ColorPresets';

type Props = {
  form: UseFormReturn<VariantFormValues>;
  /** The number of openings to which a new colour or finish would apply. */
  affectedOpeningCount: number;
};

export function VariantFields({ form, affectedOpeningCount }: Props) {
  const { t } = useTranslation();
  const { control, setValue, setFocus } = form;
  const { dirtyFields } = useFormState({ control });
  const colorText = useWatch({ control, name: 'color' });
  return (
    <>
      <ColorPresets
        selectedColor={parseColor(t, colorText)}
        onSelect={(colorName) =>
          setValue('color', colorName, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="color"
        label={t('projects.variant.color')}
        hint={t('projects.variant.colorHint')}
        autoCorrect={false}
        selectTextOnFocus
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('finish')}
      />
      <FormTextField
        control={control}
        name="finish"
        label={t('projects.variant.finish')}
        placeholder={t('projects.variant.finishPlaceholder')}
        autoCapitalize="none"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('name')}
      />
      {affectedOpeningCount > 0 && (dirtyFields.color || dirtyFields.finish) && (
        <Banner
          tone="warning"
          message={t('projects.variant.colorChange', { count: affectedOpeningCount })}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('projects.variant.name')}
        hint={t('projects.variant.nameHint')}
        returnKeyType="done"
      />
    </>
  );
}
