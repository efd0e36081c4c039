import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { TextFieldProps } from '@/components/ui/TextField';
import { type FieldGroup, getNextField } from '@/domain/opening-form/fieldGroups';
import type { MeasurementField } from '@/domain/opening-form/formValues';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

export type MeasurementProps = { form: OpeningForm; expandedGroups: readonly FieldGroup[] };

type Props = MeasurementProps &
  Omit<TextFieldProps, 'label' | 'value' | 'ref'> & { name: MeasurementField };

/** A length whose Next key moves to the next visible measurement. */
export function MeasurementInput({ form, expandedGroups, name, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const nextField = getNextField(name, expandedGroups);
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`opening.fields.${name}`)}
      isMeasurement
      unit={t('common.mm')}
      readOnly={form.isReadOnly}
      returnKeyType={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextField && form.setFocus(nextField)}
      style={layoutStyles.fill}
      {...fieldProps}
    />
  );
}
