import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatCalculationError } from '@/domain/cut-list/calculationError';
import { hasCalculationError } from '@/domain/material-lists/hasCalculationError';
import type { Opening } from '@/types/records';

const MAX_EXPLAINED_OPENINGS = 3;

/** Names those of `openings` that have a calculation error, and gives the first few causes. */
export function LeftOutBanner({ openings }: { openings: readonly Opening[] }) {
  const { t } = useTranslation();
  const leftOut = openings.filter(hasCalculationError);
  if (leftOut.length === 0) return null;

  const lines = leftOut
    .slice(0, MAX_EXPLAINED_OPENINGS)
    .flatMap(({ ref, calculation_errors: [error] }) =>
      error ? `${ref} – ${formatCalculationError(t, error)}` : [],
    );
  const otherRefs = leftOut.slice(MAX_EXPLAINED_OPENINGS).map(({ ref }) => ref);
  if (otherRefs.length > 0)
    lines.push(t('cuttingList.leftOut.others', { refs: otherRefs.join(', ') }));
  return (
    <Banner
      tone="warning"
      title={t('cuttingList.leftOut.title', { count: leftOut.length })}
      message={lines.join('\n')}
    />
  );
}
