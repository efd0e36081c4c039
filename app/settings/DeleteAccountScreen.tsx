import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function DeleteAccountScreen({ route }: MainScreenProps<'DeleteAccount'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
