import type { HomeTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function CatalogScreen({ route }: HomeTabProps<'Catalog'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
