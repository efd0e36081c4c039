import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OpeningDrawing } from '@/components/drawing/OpeningDrawing';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { SeriesRules } from '@/domain/cut-list/calculateCutList';
import { formatCalculationError } from '@/domain/cut-list/calculationError';
import { findLayoutErrors } from '@/domain/cut-list/findLayoutErrors';
import { listWorkingLines, type WorkingLine } from '@/domain/series/listWorkingLines';
import type { SampleSeries } from '@/domain/series/sampleOpening';
import { parseTestOpening, type TestInput } from '@/domain/series/testInput';
import type { TestForm } from '@/hooks/catalog/useTestForm';
import { useIsTablet } from '@/hooks/useIsTablet';

import { GroupHeading } from './GroupHeading';
import { TestInputCard } from './TestInputCard';
import { WorkingRow } from './WorkingRow';

export type TestedSeries = SampleSeries & SeriesRules;

type Props = { form: TestForm; series: TestedSeries };

export function TestCalculator({ form, series }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const input = useWatch({ control: form.control, compute: (current: TestInput) => current });
  const opening = parseTestOpening(t, input, series);
  const layoutErrors = opening ? findLayoutErrors(opening, series) : [];
  const groups = opening && layoutErrors.length === 0 ? listWorkingLines(t, opening, series) : [];
  const hasInvalidLine = groups.some((group) => group.rows.some((line) => line.error));

  const header = (
    <>
      {isTablet && <SectionHeading title={t('catalog.views.calculator')} />}
      <TestInputCard form={form} series={series} />
      {layoutErrors.map((error, index) => (
        <Banner key={index} tone="error" message={formatCalculationError(t, error)} />
      ))}
      {opening && layoutErrors.length === 0 && (
        <Card>
          <OpeningDrawing opening={opening} height={180} />
        </Card>
      )}
      {hasInvalidLine && <Banner tone="error" message={t('catalog.calculator.noCutList')} />}
      {series.profiles.length === 0 && (
        <Banner tone="neutral" message={t('catalog.calculator.noProfiles')} />
      )}
    </>
  );

  return (
    <CardSectionList
      isForm
      header={header}
      groups={groups}
      getRowKey={(line: WorkingLine) => line.key}
      renderGroupHeader={(group) => <GroupHeading title={group.key} />}
      renderRow={(line) => <WorkingRow line={line} />}
    />
  );
}
