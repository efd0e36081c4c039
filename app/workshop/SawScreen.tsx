import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SawScreen({ route }: MainScreenProps<'Saw'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
