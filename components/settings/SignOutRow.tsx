import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useAuth } from '@/contexts/AuthContext';
import { useUnsyncedCount } from '@/hooks/settings/useUnsyncedCount';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const count = useUnsyncedCount();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function confirmSignOut(): Promise<void> {
    const hasUnsyncedWork = count > 0;
    const isConfirmed = await requestConfirmation({
      title: t(hasUnsyncedWork ? 'settings.signOut.unsyncedTitle' : 'settings.signOut.title'),
      message: hasUnsyncedWork
        ? t('settings.signOut.unsyncedMessage', { count })
        : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      icon: hasUnsyncedWork ? 'cloud-offline-outline' : 'log-out-outline',
      isDestructive: hasUnsyncedWork,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={confirmSignOut}
      />
      {confirmationDialog}
    </>
  );
}
