import { useState } from 'react';

import type { HomeTabProps } from '@/app/navigation/routes';
import { CatalogList } from '@/components/catalog/CatalogList';
import { NewSeriesSheet } from '@/components/catalog/NewSeriesSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { isTemplate } from '@/domain/series/catalogGroups';
import { useSeriesList } from '@/hooks/catalog/useSeriesList';
import { useCanWrite } from '@/hooks/useCanWrite';

export function CatalogScreen({ navigation }: HomeTabProps<'Catalog'>) {
  const query = useSeriesList();
  const canCreate = useCanWrite('series');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function startSeries(sourceSeriesId?: string): void {
    setIsSheetVisible(false);
    navigation.navigate('SeriesEditor', { sourceSeriesId });
  }

  return (
    <QueryContent query={query}>
      {(seriesList) => (
        <>
          <CatalogList
            seriesList={seriesList}
            onOpenSeries={(seriesId) => navigation.navigate('SeriesDetail', { seriesId })}
            onNewSeries={canCreate ? () => setIsSheetVisible(true) : undefined}
          />
          <NewSeriesSheet
            visible={isSheetVisible}
            templates={seriesList.filter(isTemplate)}
            onChoose={startSeries}
            onClose={() => setIsSheetVisible(false)}
          />
        </>
      )}
    </QueryContent>
  );
}
