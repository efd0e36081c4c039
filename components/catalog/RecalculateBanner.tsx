import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { isCalculationOutdated } from '@/domain/cut-list/calculateOpening';
import { useSeriesList } from '@/hooks/catalog/useSeriesList';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { Opening } from '@/types/records';

type Props = {
  openings: readonly Opening[];
  onPress: () => void;
};

/** Offers Recalculate if the series of any of `openings` has changed since its calculation. */
export function RecalculateBanner({ openings, onPress }: Props) {
  const { t } = useTranslation();
  const canRecalculate = useCanWrite('opening');
  const { data: seriesList } = useSeriesList();
  const count = useMemo(
    () =>
      openings.filter((opening) =>
        seriesList?.some((series) => isCalculationOutdated(opening, series)),
      ).length,
    [openings, seriesList],
  );

  if (count === 0 || !canRecalculate) return null;
  return (
    <Banner
      tone="info"
      icon="refresh-outline"
      message={t('catalog.recalculate.banner', { count })}
      action={{ label: t('catalog.recalculate.title'), onPress }}
    />
  );
}
