import type { ProjectTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function CuttingListScreen({ route }: ProjectTabProps<'CuttingList'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
