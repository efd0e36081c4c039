import type { MainScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SurveyReviewScreen({ route }: MainScreenProps<'SurveyReview'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
