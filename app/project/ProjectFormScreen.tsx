import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getProjectRecords } from '@/services/database/repositories/projects';

export function ProjectFormScreen({ navigation, route }: MainScreenProps<'ProjectForm'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const title = t(projectId ? 'projects.form.editTitle' : 'projects.form.newTitle');
  return (
    <Screen hasFooter header={<ScreenHeader isForm title={title} onBack={navigation.goBack} />}>
      {projectId ? (
        <StoredProjectForm projectId={projectId} onSaved={() => navigation.goBack()} />
      ) : (
        <ProjectForm onSaved={(newId) => navigation.replace('Project', { projectId: newId })} />
      )}
    </Screen>
  );
}

/** Keeps the first version that it loads, so that a pull neither resets nor closes the form. */
function StoredProjectForm({ projectId, onSaved }: { projectId: string; onSaved: () => void }) {
  const query = useDatabaseQuery(['projectRecords', projectId], (reader) =>
    getProjectRecords(reader, projectId),
  );
  const [firstData, setFirstData] = useState(query.data);
  if (!firstData && query.data) setFirstData(query.data);
  return (
    <QueryContent query={{ ...query, data: firstData ?? query.data }}>
      {(stored) => <ProjectForm stored={stored} onSaved={onSaved} />}
    </QueryContent>
  );
}
