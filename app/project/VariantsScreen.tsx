import type { ProjectTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function VariantsScreen({ route }: ProjectTabProps<'Variants'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
