import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MainScreenProps } from '@/app/navigation/routes';
import { AddOffcutSheet } from '@/components/offcuts/AddOffcutSheet';
import { OffcutList } from '@/components/offcuts/OffcutList';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { OffcutFormValues } from '@/domain/bar-plan/offcutForm';
import { useStockOffcuts } from '@/hooks/bar-plan/useOffcuts';

export function OffcutsScreen({ navigation }: MainScreenProps<'Offcuts'>) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [previousValues, setPreviousValues] = useState<OffcutFormValues | null>(null);

  function finishAdding(values: OffcutFormValues): void {
    setPreviousValues(values);
    setIsAdding(false);
  }

  return (
    <Screen
      hasFooter
      header={
        <ScreenHeader
          title={t('barPlan.offcuts.title')}
          onBack={navigation.goBack}
          trailing={<SyncBadge />}
        />
      }
    >
      <View style={layoutStyles.fill}>
        <QueryContent query={useStockOffcuts()}>
          {(offcuts) => <OffcutList offcuts={offcuts} />}
        </QueryContent>
      </View>
      <Footer>
        <Button icon="add" label={t('barPlan.offcuts.add')} onPress={() => setIsAdding(true)} />
      </Footer>
      {isAdding && (
        <AddOffcutSheet
          previousValues={previousValues}
          onAdd={finishAdding}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
