import { useTranslation } from 'react-i18next';

import type { ProjectTabProps } from '@/app/navigation/routes';
import { MaterialLists } from '@/components/cutting-list/MaterialLists';
import { NoOpeningsState } from '@/components/cutting-list/NoOpeningsState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useOpeningsWithVariants } from '@/hooks/projects/useOpeningsWithVariants';

export function CuttingListScreen({ navigation, route }: ProjectTabProps<'CuttingList'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <QueryContent query={useOpeningsWithVariants(projectId)}>
      {(items) =>
        items.length > 0 ? (
          <MaterialLists projectId={projectId} items={items} />
        ) : (
          <NoOpeningsState
            icon="list-outline"
            title={t('cuttingList.empty.title')}
            message={t('cuttingList.empty.message')}
            onAddOpening={() => navigation.navigate('OpeningEditor', { projectId })}
          />
        )
      }
    </QueryContent>
  );
}
