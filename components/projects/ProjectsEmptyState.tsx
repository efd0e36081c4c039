import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCanWrite } from '@/hooks/useCanWrite';

type Props = { isFiltered: boolean; onClearFilter: () => void; onCreate: () => void };

export function ProjectsEmptyState({ isFiltered, onClearFilter, onCreate }: Props) {
  const { t } = useTranslation();
  const canCreate = useCanWrite('project');
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('projects.list.noResultsTitle')}
        message={t('projects.list.noResultsMessage')}
        action={{ label: t('projects.list.clearFilters'), onPress: onClearFilter }}
      />
    );
  }
  if (!canCreate) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title={t('projects.list.emptyReadOnlyTitle')}
        message={t('projects.list.emptyReadOnlyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('projects.list.emptyTitle')}
      message={t('projects.list.emptyMessage')}
      action={{ label: t('projects.list.emptyAction'), icon: 'add', onPress: onCreate }}
    />
  );
}
