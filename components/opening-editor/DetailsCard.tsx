import { useTranslation } from 'react-i18next';

import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { FormTextField } from '@/components/ui/FormTextField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { spacing } from '@/constants/theme';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

const SIDES = ['internal', 'external'] as const;

/** Mounting side, view side, glazing and notes. */
export function DetailsCard({ form }: { form: OpeningForm }) {
  const { t } = useTranslation();
  const { control, values, isReadOnly } = form;
  const { errors } = form.formState;
  const summary = [
    t(`opening.details.mounting.${values.mount_side}`),
    t(`drawing.view.${values.view_side}`),
    values.glazing.trim(),
    values.notes.trim(),
  ];

  return (
    <CollapsibleCard
      title={t('opening.details.title')}
      summary={summary.filter(Boolean).join(' · ')}
      hasError={Boolean(errors.glazing ?? errors.notes)}
      isInitiallyExpanded={values.notes !== ''}
    >
      <Row isTopAligned gap={spacing.md}>
        <SelectField
          label={t('opening.fields.mount_side')}
          options={SIDES.map((value) => ({ value, label: t(`common.side.${value}`) }))}
          value={values.mount_side}
          onChange={(side) => form.setValue('mount_side', side)}
          disabled={isReadOnly}
          style={layoutStyles.fill}
        />
        <SelectField
          label={t('opening.fields.view_side')}
          options={SIDES.map((value) => ({ value, label: t(`opening.details.view.${value}`) }))}
          value={values.view_side}
          onChange={(side) => form.setValue('view_side', side)}
          disabled={isReadOnly}
          style={layoutStyles.fill}
        />
      </Row>
      <FormTextField
        control={control}
        name="glazing"
        label={t('opening.fields.glazing')}
        hint={t('opening.details.glazingHint')}
        autoCorrect={false}
        readOnly={isReadOnly}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('opening.fields.notes')}
        multiline
        readOnly={isReadOnly}
      />
    </CollapsibleCard>
  );
}
