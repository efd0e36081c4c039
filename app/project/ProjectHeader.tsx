import type { MainScreenProps } from '@/app/navigation/routes';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ProjectHeader({ navigation, route }: MainScreenProps<'Project'>) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
