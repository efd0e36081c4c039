import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { SeriesEditor } from '@/components/catalog/SeriesEditor';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSeriesEdit } from '@/hooks/catalog/useSeriesEdit';
import type { Series } from '@/types/records';

export function SeriesEditorScreen({ navigation, route }: MainScreenProps<'SeriesEditor'>) {
  const { t } = useTranslation();
  const query = useSeriesEdit(route.params);
  const title = t(route.params.seriesId ? 'catalog.editor.editTitle' : 'catalog.newSeries');

  /** Returns to the detail screen that opened the editor, or replaces the editor with one. */
  function showSeries(series: Series): void {
    navigation.popTo('SeriesDetail', { seriesId: series.id });
  }

  return (
    <Screen
      hasFooter={!!query.data}
      header={<ScreenHeader isForm title={title} onBack={navigation.goBack} />}
    >
      <QueryContent query={query}>
        {(edit) => <SeriesEditor edit={edit} onSaved={showSeries} />}
      </QueryContent>
    </Screen>
  );
}
