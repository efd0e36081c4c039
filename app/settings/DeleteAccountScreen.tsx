import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { DeletionWarning } from '@/components/settings/DeletionWarning';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useAccountDeletion } from '@/hooks/settings/useAccountDeletion';
import { useCompany } from '@/hooks/team/useCompany';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export function DeleteAccountScreen({ navigation }: MainScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const companyName = useCompany()?.name ?? t('settings.deleteAccount.unknownCompany');
  const { deletesCompany, deleteAccount, isDeleting, error } = useAccountDeletion();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [typedName, setTypedName] = useState('');
  const isNameTyped = normalizeSearchText(typedName) === normalizeSearchText(companyName);
  const scope = deletesCompany ? 'lastAdmin' : 'member';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`settings.deleteAccount.${scope}.confirmTitle`),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount();
  }

  return (
    <Screen
      hasFooter
      header={<ScreenHeader title={t('settings.deleteAccount.title')} onBack={navigation.goBack} />}
    >
      <FormScrollView>
        <DeletionWarning scope={scope} companyName={companyName} />
        {deletesCompany && (
          <TextField
            label={t('settings.deleteAccount.companyNameLabel', { company: companyName })}
            value={typedName}
            onChangeText={setTypedName}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </FormScrollView>
      <Footer>
        {!!error && <Banner tone="error" message={error} />}
        <Button
          variant="danger"
          label={t(`settings.deleteAccount.${scope}.submit`)}
          disabled={deletesCompany && !isNameTyped}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      </Footer>
      {confirmationDialog}
    </Screen>
  );
}
