import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SeriesEditorScreen({ route }: MainScreenProps<'SeriesEditor'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
