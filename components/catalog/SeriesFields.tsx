import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { FormTextField } from '@/components/ui/FormTextField';
import { listSectionKinds } from '@/domain/opening/seriesCapabilities';
import { formatOpeningTypes } from '@/domain/series/describeSeries';
import { HINGE_TYPES, OPENING_TYPES } from '@/domain/series/seriesForm';
import type { SeriesFormState } from '@/hooks/catalog/useSeriesForm';

import { ChoiceChips } from './ChoiceChips';
import { ConstantsCard } from './ConstantsCard';

type Props = { state: SeriesFormState; isNewSeries: boolean };

/** Everything in the series editor but its profiles and pane rules. */
export function SeriesFields({ state, isNewSeries }: Props) {
  const { t } = useTranslation();
  const { values } = state;
  const { control } = state.form;
  const { errors } = useFormState({ control });
  const openingTypes = useController({ control, name: 'opening_types' }).field;
  const hingeTypes = useController({ control, name: 'hinge_types' }).field;
  return (
    <>
      <Card>
        <FormTextField control={control} name="name" label={t('catalog.editor.name')} />
        <FormTextField
          control={control}
          name="material"
          label={t('catalog.editor.material')}
          placeholder={t('catalog.editor.materialPlaceholder')}
        />
      </Card>
      <CollapsibleCard
        title={t('catalog.editor.uses')}
        summary={formatOpeningTypes(t, values.opening_types)}
        hasError={!!(errors.opening_types ?? errors.hinge_types)}
      >
        <ChoiceChips
          label={t('catalog.editor.openingTypes')}
          error={errors.opening_types?.message}
          options={OPENING_TYPES.map((value) => ({
            value,
            label: t(`common.openingType.${value}`),
          }))}
          values={openingTypes.value}
          onChange={openingTypes.onChange}
        />
        {listSectionKinds(values).includes('hinged') && (
          <ChoiceChips
            label={t('catalog.editor.hingeTypes')}
            error={errors.hinge_types?.message}
            options={HINGE_TYPES.map((value) => ({ value, label: t(`common.hingeType.${value}`) }))}
            values={hingeTypes.value}
            onChange={hingeTypes.onChange}
          />
        )}
      </CollapsibleCard>
      <CollapsibleCard
        title={t('catalog.editor.more')}
        summary={[values.manufacturer, values.source_citation].filter(Boolean).join(' · ')}
        hasError={!!(errors.manufacturer ?? errors.source_citation ?? errors.notes)}
      >
        <FormTextField
          control={control}
          name="manufacturer"
          label={t('catalog.editor.manufacturer')}
          hint={t('catalog.editor.manufacturerHint')}
        />
        <FormTextField
          control={control}
          name="source_citation"
          label={t('catalog.editor.source')}
          placeholder={t('catalog.editor.sourcePlaceholder')}
        />
        <FormTextField control={control} name="notes" label={t('catalog.editor.notes')} multiline />
      </CollapsibleCard>
      <ConstantsCard
        state={state}
        isInitiallyExpanded={isNewSeries && values.constants.length > 0}
      />
    </>
  );
}
