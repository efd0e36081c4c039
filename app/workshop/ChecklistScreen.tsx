import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function ChecklistScreen({ route }: MainScreenProps<'Checklist'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
