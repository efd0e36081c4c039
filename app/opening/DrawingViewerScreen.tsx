import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function DrawingViewerScreen({ route }: MainScreenProps<'DrawingViewer'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
