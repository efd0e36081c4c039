import { useTranslation } from 'react-i18next';

import type { ProjectTabProps } from '@/app/navigation/routes';
import { BarPlanContent } from '@/components/bar-plan/BarPlanContent';
import { NoOpeningsState } from '@/components/cutting-list/NoOpeningsState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useBarPlanState } from '@/hooks/bar-plan/useBarPlanState';

export function BarPlanScreen({ navigation, route }: ProjectTabProps<'BarPlan'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <QueryContent query={useBarPlanState(projectId)}>
      {(state) =>
        state.projectPlans.openings.length + state.projectPlans.views.length > 0 ? (
          <BarPlanContent
            state={state}
            onOpenSaw={(bar) => navigation.navigate('Saw', { projectId, ...bar })}
            onOpenOffcuts={() => navigation.navigate('Offcuts')}
          />
        ) : (
          <NoOpeningsState
            icon="reorder-four-outline"
            title={t('barPlan.empty.title')}
            message={t('barPlan.empty.message')}
            onAddOpening={() => navigation.navigate('OpeningEditor', { projectId })}
          />
        )
      }
    </QueryContent>
  );
}
