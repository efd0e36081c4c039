import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { MainScreenProps } from '@/app/navigation/routes';
import { DeletedItemCard } from '@/components/projects/DeletedItemCard';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useShowToast } from '@/contexts/ToastContext';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { type DeletedItem, listDeletedItems } from '@/services/database/repositories/deletedItems';

export function RecentlyDeletedScreen({ navigation }: MainScreenProps<'RecentlyDeleted'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const canRestore = useCanWrite('project');
  const query = useDatabaseQuery(['deletedItems'], listDeletedItems);
  const restoration = useDatabaseMutation(
    (store, { type, id }: DeletedItem) => store.transaction((tx) => tx.restore(type, id)),
    {
      onError: useShowSaveError(),
      onSuccess: (_result, { name }) =>
        showToast({ message: t('projects.deleted.restored', { name }) }),
    },
  );

  const header = (
    <ScreenHeader
      title={t('projects.deleted.title')}
      onBack={navigation.goBack}
      trailing={<SyncBadge />}
    />
  );
  const explanation = (
    <Banner
      tone="neutral"
      message={t(canRestore ? 'projects.deleted.explanation' : 'projects.deleted.readOnly')}
    />
  );

  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(items) => (
          <FlatList
            data={items}
            renderItem={({ item }) => (
              <DeletedItemCard item={item} onRestore={restoration.mutate} />
            )}
            ListHeaderComponent={items.length > 0 ? explanation : null}
            ListEmptyComponent={
              <EmptyState
                icon="trash-outline"
                title={t('projects.deleted.emptyTitle')}
                message={t('projects.deleted.emptyMessage')}
              />
            }
            contentContainerStyle={layoutStyles.narrowContent}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
