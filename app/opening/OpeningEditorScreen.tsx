import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { OpeningEditorView } from '@/components/opening-editor/OpeningEditorView';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEditorStart } from '@/hooks/opening/useEditorStart';

export function OpeningEditorScreen({ navigation, route }: MainScreenProps<'OpeningEditor'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const start = useEditorStart(route.params);

  if (start.data) {
    return (
      <OpeningEditorView
        start={start.data}
        onClose={navigation.goBack}
        onOpenDrawing={(openingId) => navigation.navigate('DrawingViewer', { openingId })}
        onRecalculate={(openingId) => navigation.navigate('Recalculate', { projectId, openingId })}
      />
    );
  }

  const hasNoSeries = start.data === null && !route.params.openingId;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('opening.editor.title')}
          onBack={navigation.goBack}
          trailing={hasNoSeries && <SyncBadge />}
        />
      }
    >
      {hasNoSeries ? (
        <EmptyState
          icon="cloud-download-outline"
          title={t('opening.noSeries.title')}
          message={t('opening.noSeries.message')}
          action={{
            label: t('opening.noSeries.create'),
            onPress: () => navigation.navigate('SeriesEditor', {}),
          }}
        />
      ) : (
        <QueryContent query={start}>{() => null}</QueryContent>
      )}
    </Screen>
  );
}
