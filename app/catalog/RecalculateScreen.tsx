import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { RecalculationList } from '@/components/catalog/RecalculationList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecalculateOpenings, useRecalculationPreviews } from '@/hooks/catalog/useRecalculation';

export function RecalculateScreen({ navigation, route }: MainScreenProps<'Recalculate'>) {
  const { t } = useTranslation();
  const query = useRecalculationPreviews(route.params.projectId, route.params.openingId);
  const mutation = useRecalculateOpenings(navigation.goBack);
  return (
    <Screen
      hasFooter={!!query.data?.length}
      header={<ScreenHeader title={t('catalog.recalculate.title')} onBack={navigation.goBack} />}
    >
      <QueryContent query={query}>
        {(previews) =>
          previews.length > 0 ? (
            <RecalculationList
              previews={previews}
              isSaving={mutation.isPending}
              onRecalculate={mutation.mutate}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('catalog.recalculate.upToDateTitle')}
              message={t('catalog.recalculate.upToDateMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
