import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SurveySignatureScreen({ route }: MainScreenProps<'SurveySignature'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
