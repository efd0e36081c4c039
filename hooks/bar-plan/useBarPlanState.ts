import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import type { ProjectPlans } from '@/domain/bar-plan/planViews';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getProjectPlans } from '@/services/database/repositories/barPlans';
import {
  getCheckedUnitKeys,
  getProjectProgress,
} from '@/services/database/repositories/production';
import { getSetting } from '@/services/database/repositories/settings';

export type BarPlanState = {
  projectId: string;
  projectPlans: ProjectPlans;
  checkedKeys: CheckedKeys;
  defaultKerfMm: number;
  minimumOffcutMm: number;
};

/** `data` is null once the project is deleted, so that nobody goes on cutting it. */
type BarPlanQuery = {
  data: BarPlanState | null | undefined;
  isError: boolean;
  refetch: () => void;
};

/** Checks are a query of their own, so that a tap at the saw does not reload the plans. */
export function useBarPlanState(projectId: string): BarPlanQuery {
  const plans = useDatabaseQuery(['projectPlans', projectId], async (reader) => {
    if (!(await reader.get('project', projectId))) return null;
    return {
      projectPlans: await getProjectPlans(reader, projectId),
      defaultKerfMm: await getSetting(reader, 'default_kerf_mm'),
      minimumOffcutMm: await getSetting(reader, 'minimum_offcut_mm'),
    };
  });
  const checks = useDatabaseQuery(['projectCheckedKeys', projectId], async (reader) =>
    getCheckedUnitKeys(reader, Object.keys(await getProjectProgress(reader, projectId))),
  );
  return {
    data: plans.data && checks.data && { projectId, ...plans.data, checkedKeys: checks.data },
    isError: plans.isError || checks.isError,
    refetch() {
      void plans.refetch();
      void checks.refetch();
    },
  };
}
