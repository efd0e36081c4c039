import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { SawContent } from '@/components/saw/SawContent';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBarPlanState } from '@/hooks/bar-plan/useBarPlanState';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

export function SawScreen({ navigation, route }: MainScreenProps<'Saw'>) {
  const { t } = useTranslation();
  const { projectId, ...start } = route.params;
  const project = useDatabaseQuery(['sawProject', projectId], (reader) =>
    reader.get('project', projectId),
  );
  // Releasing the lock fails if Android has already destroyed the activity, which is harmless.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      hasFooter
      header={
        <ScreenHeader
          title={t('barPlan.saw.title')}
          subtitle={project.data?.name}
          onBack={navigation.goBack}
          trailing={<SyncBadge />}
        />
      }
    >
      <QueryContent query={useBarPlanState(projectId)}>
        {(state) => <SawContent state={state} start={start} onClose={navigation.goBack} />}
      </QueryContent>
    </Screen>
  );
}
