import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SeriesDetailScreen({ route }: MainScreenProps<'SeriesDetail'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
