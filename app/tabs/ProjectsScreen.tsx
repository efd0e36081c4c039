import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HomeTabProps } from '@/app/navigation/routes';
import { ProjectFilterBar } from '@/components/projects/ProjectFilterBar';
import { ProjectList } from '@/components/projects/ProjectList';
import { ProjectsEmptyState } from '@/components/projects/ProjectsEmptyState';
import { FirstSyncProgress } from '@/components/sync/FirstSyncProgress';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabTitle } from '@/components/ui/TabTitle';
import { spacing } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useProjectSummaries } from '@/hooks/projects/useProjectSummaries';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { ProjectFilter } from '@/services/database/repositories/projectSummaries';
import { getSetting } from '@/services/database/repositories/settings';

const NO_FILTER: ProjectFilter = { search: '', status: null };

export function ProjectsScreen({ navigation }: HomeTabProps<'Projects'>) {
  const { t } = useTranslation();
  const canCreate = useCanWrite('project');
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useProjectSummaries(filter);
  const { data: isFirstPullComplete } = useDatabaseQuery(
    ['isFirstPullComplete'],
    async (reader) => (await getSetting(reader, 'first_pull_progress')) === null,
  );
  const isFiltered = filter.search !== '' || filter.status !== null;
  // While the filter changes, `query.data` is still the previous filter's result.
  const hasFilterBar = isFiltered || query.isPlaceholderData || !!query.data?.length;
  const createProject = () => navigation.navigate('ProjectForm', {});
  const openProject = useCallback(
    (projectId: string) => navigation.navigate('Project', { projectId }),
    [navigation],
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const header = (
    <View style={styles.header}>
      <TabTitle title={t('common.tabs.projects')}>
        {canCreate && (
          <Button
            variant="pill"
            icon="add-circle"
            label={t('projects.list.newProject')}
            onPress={createProject}
          />
        )}
      </TabTitle>
      <FirstSyncProgress />
      {hasFilterBar && <ProjectFilterBar filter={filter} onChange={setFilter} />}
    </View>
  );

  const emptyState = (
    <ProjectsEmptyState
      isFiltered={hasFilterBar}
      onClearFilter={() => setFilter(NO_FILTER)}
      onCreate={createProject}
    />
  );

  return (
    <QueryContent query={query}>
      {(projects) => (
        <ProjectList
          projects={projects}
          hasNextPage={query.hasNextPage}
          header={header}
          emptyState={isFirstPullComplete ? emptyState : null}
          onEndReached={loadNextPage}
          onOpen={openProject}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
