import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { ColorPresets } from '@/components/variants/ColorPresets';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import {
  buildOffcutFormSchema,
  listProfileChoices,
  type OffcutFormValues,
} from '@/domain/bar-plan/offcutForm';
import { parseColor } from '@/domain/variant/parseColor';
import { useAddOffcut } from '@/hooks/bar-plan/useOffcuts';
import { useSeriesList } from '@/hooks/catalog/useSeriesList';

type Props = {
  /** The previous offcut's values, since a rack holds several of one profile. */
  previousValues: OffcutFormValues | null;
  onAdd: (values: OffcutFormValues) => void;
  onClose: () => void;
};

export function AddOffcutSheet({ previousValues, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const seriesList = useSeriesList().data ?? [];
  const save = useAddOffcut();
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(buildOffcutFormSchema(t, seriesList)),
    defaultValues: {
      series_id: '',
      code: '',
      color: t('common.color.white'),
      finish: '',
      ...previousValues,
      length_mm: '',
    },
  });
  const series = useController({ control, name: 'series_id' });
  const code = useController({ control, name: 'code' });
  const colorText = useWatch({ control, name: 'color' });
  const profiles = listProfileChoices(
    t,
    seriesList.find(({ id }) => id === series.field.value),
  );
  const submitForm = handleSubmit((offcut) =>
    save.mutate({ ...offcut, id: createId() }, { onSuccess: () => onAdd(getValues()) }),
  );

  function selectSeries(id: string): void {
    series.field.onChange(id);
    setValue('code', '');
  }

  return (
    <FormSheet
      title={t('barPlan.offcuts.add')}
      isDirty={formState.isDirty}
      save={save}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SelectField
        label={t('barPlan.offcuts.series')}
        placeholder={t('barPlan.offcuts.choose')}
        options={seriesList.map(({ id, name }) => ({ value: id, label: name }))}
        value={series.field.value}
        error={series.fieldState.error?.message}
        onChange={selectSeries}
      />
      <SelectField
        label={t('barPlan.offcuts.profile')}
        placeholder={t('barPlan.offcuts.choose')}
        options={profiles.map((profile) => ({
          value: profile.code,
          label: `${profile.code} · ${profile.name}`,
        }))}
        value={code.field.value}
        error={code.fieldState.error?.message}
        disabled={profiles.length === 0}
        onChange={code.field.onChange}
      />
      <FormTextField
        isMeasurement
        control={control}
        name="length_mm"
        label={t('barPlan.offcuts.length')}
        unit={t('common.mm')}
        returnKeyType="done"
      />
      <ColorPresets
        selectedColor={parseColor(t, colorText)}
        onSelect={(colorName) =>
          setValue('color', colorName, { shouldDirty: true, shouldValidate: true })
        }
      />
      <Row isTopAligned gap={spacing.md}>
        <FormTextField
          control={control}
          name="color"
          label={t('projects.variant.color')}
          autoCorrect={false}
          style={layoutStyles.fill}
        />
        <FormTextField
          control={control}
          name="finish"
          label={t('projects.variant.finish')}
          autoCapitalize="none"
          style={layoutStyles.fill}
        />
      </Row>
    </FormSheet>
  );
}
