import type { ProjectTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function OpeningsScreen({ route }: ProjectTabProps<'Openings'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
