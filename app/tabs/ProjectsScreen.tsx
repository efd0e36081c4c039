import type { HomeTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function ProjectsScreen({ route }: HomeTabProps<'Projects'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
