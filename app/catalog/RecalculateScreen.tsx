import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function RecalculateScreen({ route }: MainScreenProps<'Recalculate'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
