import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { OpeningScreenFrame } from '@/components/drawing/OpeningScreenFrame';
import { Checklist } from '@/components/production/Checklist';

export function ChecklistScreen({ navigation, route }: MainScreenProps<'Checklist'>) {
  const { t } = useTranslation();
  const { openingId } = route.params;

  return (
    <OpeningScreenFrame
      openingId={openingId}
      screenName={t('production.checklist.subtitle')}
      onBack={navigation.goBack}
    >
      {(item) => (
        <Checklist
          item={item}
          onOpenDrawing={() => navigation.navigate('DrawingViewer', { openingId })}
        />
      )}
    </OpeningScreenFrame>
  );
}
