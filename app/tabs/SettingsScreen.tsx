import type { HomeTabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';

export function SettingsScreen({ route }: HomeTabProps<'Settings'>) {
  return <EmptyState icon="construct-outline" title={route.name} />;
}
