import type { ProjectTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function BarPlanScreen({ route }: ProjectTabProps<'BarPlan'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
