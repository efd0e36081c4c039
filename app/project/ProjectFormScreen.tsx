import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function ProjectFormScreen({ route }: MainScreenProps<'ProjectForm'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
