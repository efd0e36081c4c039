import type { AuthScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SignInScreen({ route }: AuthScreenProps<'SignIn'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
