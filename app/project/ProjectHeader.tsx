import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MainScreenProps } from '@/app/navigation/routes';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Banner } from '@/components/ui/Banner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useProjectDeletion } from '@/hooks/projects/useProjectDeletion';
import { useCanWrite } from '@/hooks/useCanWrite';
import { getProjectOverview } from '@/services/database/repositories/projects';

export function ProjectHeader({ navigation, route }: MainScreenProps<'Project'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const canEdit = useCanWrite('project');
  const { deleteProject, restoreProject, isDeletedHere } = useProjectDeletion(
    projectId,
    navigation.goBack,
  );
  const { data: project } = useDatabaseQuery(['projectOverview', projectId], (reader) =>
    getProjectOverview(reader, projectId),
  );
  const restoreAction = { label: t('common.actions.restore'), onPress: restoreProject };

  return (
    <>
      <ScreenHeader
        title={project?.name ?? ''}
        subtitle={project?.client?.name}
        onBack={navigation.goBack}
        trailing={
          <>
            <SyncBadge />
            {project && !project.isDeleted && (
              <ProjectMenu
                title={project.name}
                client={project.client}
                onEdit={() => navigation.navigate('ProjectForm', { projectId })}
                onDelete={() => deleteProject(project.name)}
              />
            )}
          </>
        }
      />
      {project?.isDeleted && !isDeletedHere && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="trash-outline"
            title={t('projects.header.deletedTitle')}
            action={canEdit ? restoreAction : undefined}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
