import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatCalculationError } from '@/domain/cut-list/calculationError';
import type { CalculationError } from '@/types/records';

const MAX_LISTED_ERRORS = 3;

export function CalculationErrors({ errors }: { errors: readonly CalculationError[] }) {
  const { t } = useTranslation();
  if (errors.length === 0) return null;
  const lines = [
    ...errors.slice(0, MAX_LISTED_ERRORS).map((error) => formatCalculationError(t, error)),
    errors.length > MAX_LISTED_ERRORS &&
      t('opening.calculation.more', { number: errors.length - MAX_LISTED_ERRORS }),
    t('opening.calculation.measurementsKept'),
  ];
  return (
    <Banner
      tone="error"
      title={t('opening.calculation.failed')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
