import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { OpeningScreenHeader } from '@/components/drawing/OpeningScreenHeader';
import { Checklist } from '@/components/production/Checklist';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useOpeningWithVariant } from '@/hooks/projects/useOpeningsWithVariants';

export function ChecklistScreen({ navigation, route }: MainScreenProps<'Checklist'>) {
  const { t } = useTranslation();
  const { openingId } = route.params;
  const query = useOpeningWithVariant(openingId);

  return (
    <Screen
      hasFooter
      header={
        <OpeningScreenHeader
          opening={query.data?.opening}
          screenName={t('production.checklist.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryContent query={query}>
        {(item) => (
          <Checklist
            item={item}
            onOpenDrawing={() => navigation.navigate('DrawingViewer', { openingId })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
