import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function OpeningEditorScreen({ route }: MainScreenProps<'OpeningEditor'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
