import type { AuthScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
