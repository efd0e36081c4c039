import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function OffcutsScreen({ route }: MainScreenProps<'Offcuts'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
