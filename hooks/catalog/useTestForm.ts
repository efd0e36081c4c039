import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SampleSeries } from '@/domain/series/sampleOpening';
import {
  buildDefaultTestInput,
  buildTestInputSchema,
  type TestInput,
  type TestOutput,
} from '@/domain/series/testInput';

export type TestForm = UseFormReturn<TestInput, unknown, TestOutput>;

/** The size and sections that the test calculator tries a series with. */
export function useTestForm(series: SampleSeries): TestForm {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(buildTestInputSchema(t)),
    defaultValues: buildDefaultTestInput(series),
    mode: 'onChange',
  });
}
