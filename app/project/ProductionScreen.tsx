import type { ProjectTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function ProductionScreen({ route }: ProjectTabProps<'Production'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
