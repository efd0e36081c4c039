import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function ChangePasswordScreen({ route }: MainScreenProps<'ChangePassword'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
