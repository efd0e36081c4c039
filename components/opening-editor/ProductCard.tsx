import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { changeSeries, changeType } from '@/domain/opening-form/changeProduct';
import { describeSideEffects } from '@/domain/opening-form/describeSideEffects';
import { findSeries, type OpeningFormValues } from '@/domain/opening-form/formValues';
import { listSeriesOptions, listTypeOptions } from '@/domain/opening-form/productOptions';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

/** Type, variant and series. It states whatever else a choice has changed. */
export function ProductCard({ form }: { form: OpeningForm }) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const { values, context, series, isReadOnly } = form;
  const [sideEffects, setSideEffects] = useState<string[]>([]);
  const variant = context.variants.find(({ id }) => id === values.variant_id);

  function applyValues(nextValues: OpeningFormValues): void {
    setSideEffects(describeSideEffects(t, values, nextValues, context.series));
    form.setValues(nextValues);
  }

  function selectSeries(seriesId: string): void {
    const selected = findSeries(context, seriesId);
    if (selected) applyValues(changeSeries(values, selected));
  }

  return (
    <Card>
      <Row isTopAligned gap={spacing.md}>
        <SelectField
          label={t('opening.fields.type')}
          options={listTypeOptions(t, context, values.type)}
          value={values.type}
          onChange={(type) => applyValues(changeType(values, type, { t, context, createId }))}
          disabled={isReadOnly}
          style={layoutStyles.fill}
        />
        <SelectField
          label={t('opening.fields.variant')}
          options={context.variants.map(({ id, name }) => ({ value: id, label: name }))}
          value={values.variant_id}
          onChange={(id) => form.setValue('variant_id', id)}
          leading={variant && <ColorSwatch color={variant.color} />}
          error={form.formState.errors.variant_id?.message}
          disabled={isReadOnly}
          style={layoutStyles.fill}
        />
      </Row>
      <SelectField
        label={t('opening.fields.series')}
        options={listSeriesOptions(t, context, values.type, [series?.id, form.stored?.series_id])}
        value={values.series_id}
        onChange={selectSeries}
        placeholder={form.stored?.series_name}
        hint={series ? undefined : t('opening.product.seriesMissing')}
        disabled={isReadOnly}
      />
      {sideEffects.length > 0 && <Banner tone="info" message={sideEffects.join(' ')} />}
    </Card>
  );
}
