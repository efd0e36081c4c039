import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function RecentlyDeletedScreen({ route }: MainScreenProps<'RecentlyDeleted'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
