import type { HomeTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function TeamScreen({ route }: HomeTabProps<'Team'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
