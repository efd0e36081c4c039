import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateCutList } from '@/domain/cut-list/calculateCutList';
import { hasCalculationInputChanged } from '@/domain/cut-list/hasCalculationInputChanged';
import { buildOpeningSchema, type OpeningInput } from '@/domain/opening-form/formSchema';
import {
  findSeries,
  type OpeningFormContext,
  type OpeningFormValues,
} from '@/domain/opening-form/formValues';
import { createPreviewBuilder, type OpeningPreview } from '@/domain/opening-form/previewOpening';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { CalculationError, Opening, Series } from '@/types/records';

export type OpeningForm = UseFormReturn<OpeningFormValues, unknown, OpeningInput> & {
  values: OpeningFormValues;
  context: OpeningFormContext;
  /** The saved version, or null for a new opening. */
  stored: Opening | null;
  /** The selected series, or null if it is not on this device. */
  series: Series | null;
  preview: OpeningPreview;
  /** The errors that saving now would store. */
  calculationErrors: CalculationError[];
  isReadOnly: boolean;
};

/** Holds the editor's values, and what follows from them. `defaultValues` is read once. */
export function useOpeningForm(
  defaultValues: OpeningFormValues,
  context: OpeningFormContext,
  stored: Opening | null,
): OpeningForm {
  const { t } = useTranslation();
  const isReadOnly = !useCanWrite('opening');
  const schema = useMemo(() => buildOpeningSchema(t), [t]);
  const buildPreview = useMemo(() => createPreviewBuilder(t), [t]);
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  // useWatch types every field as optional, although `defaultValues` sets them all.
  const values = useWatch({ control: form.control }) as OpeningFormValues;

  // react-hook-form revalidates only the changed field, but some rules span several.
  const { trigger, formState } = form;
  useEffect(() => {
    if (formState.isSubmitted) void trigger();
  }, [values, formState.isSubmitted, trigger]);

  const series = findSeries(context, values.series_id);
  const preview = useMemo(() => buildPreview(values), [buildPreview, values]);
  const calculationErrors = useMemo(() => {
    const input = schema.safeParse(values).data;
    if (stored && input && !hasCalculationInputChanged(stored, input)) {
      return stored.calculation_errors;
    }
    return preview.opening && series ? calculateCutList(preview.opening, series).errors : [];
  }, [schema, values, stored, preview, series]);

  return { ...form, values, context, stored, series, preview, calculationErrors, isReadOnly };
}
