import type { AuthScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
