import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { CuttingTable } from '@/components/catalog/CuttingTable';
import { DeleteSeriesButton } from '@/components/catalog/DeleteSeriesButton';
import { SeriesOverview } from '@/components/catalog/SeriesOverview';
import { type SeriesView, SeriesViews } from '@/components/catalog/SeriesViews';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getGroupTitle } from '@/domain/series/catalogGroups';
import { useSeries } from '@/hooks/catalog/useSeries';
import { useCanWrite } from '@/hooks/useCanWrite';

export function SeriesDetailScreen({ navigation, route }: MainScreenProps<'SeriesDetail'>) {
  const { t } = useTranslation();
  const { seriesId } = route.params;
  const query = useSeries(seriesId);
  const series = query.data;
  const canDuplicate = useCanWrite('series') && !!series;
  const canEdit = canDuplicate && series.source === 'custom';
  const [view, setView] = useState<SeriesView>('table');

  const header = (
    <ScreenHeader
      title={series?.name ?? t('catalog.detail.title')}
      subtitle={series ? getGroupTitle(t, series) : undefined}
      onBack={navigation.goBack}
      trailing={canEdit && <DeleteSeriesButton series={series} onDeleted={navigation.goBack} />}
    />
  );

  return (
    <Screen header={header} hasFooter={canDuplicate}>
      <QueryContent query={query}>
        {(data) => (
          <SeriesViews key={data.id} series={data} view={view} onViewChange={setView}>
            <CuttingTable
              series={data}
              constantNames={Object.keys(data.constants)}
              header={<SeriesOverview series={data} />}
            />
          </SeriesViews>
        )}
      </QueryContent>
      {canDuplicate && (
        <Footer>
          <ButtonRow>
            <Button
              variant={canEdit ? 'outline' : 'primary'}
              icon="copy-outline"
              label={t('common.actions.duplicate')}
              onPress={() => navigation.navigate('SeriesEditor', { sourceSeriesId: seriesId })}
            />
            {canEdit && (
              <Button
                icon="create-outline"
                label={t('common.actions.edit')}
                onPress={() => navigation.navigate('SeriesEditor', { seriesId })}
              />
            )}
          </ButtonRow>
        </Footer>
      )}
    </Screen>
  );
}
