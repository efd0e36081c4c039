import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectTabProps } from '@/app/navigation/routes';
import { NoOpeningsState } from '@/components/cutting-list/NoOpeningsState';
import { ProductionBoard } from '@/components/production/ProductionBoard';
import { QueryContent } from '@/components/ui/QueryContent';
import { useProjectProgress } from '@/hooks/production/useProjectProgress';
import { useOpeningsWithVariants } from '@/hooks/projects/useOpeningsWithVariants';

export function ProductionScreen({ navigation, route }: ProjectTabProps<'Production'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const openingsQuery = useOpeningsWithVariants(projectId);
  const progressQuery = useProjectProgress(projectId);
  const openChecklist = useCallback(
    (openingId: string) => navigation.navigate('Checklist', { openingId }),
    [navigation],
  );

  if (openingsQuery.data?.length === 0) {
    return (
      <NoOpeningsState
        icon="construct-outline"
        title={t('production.board.emptyTitle')}
        message={t('production.board.emptyMessage')}
        onAddOpening={() => navigation.navigate('OpeningEditor', { projectId })}
      />
    );
  }
  return (
    <QueryContent query={openingsQuery}>
      {(items) => (
        <QueryContent query={progressQuery}>
          {(progressById) => (
            <ProductionBoard
              openings={items.map(({ opening }) => opening)}
              progressById={progressById}
              onOpenChecklist={openChecklist}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}
