import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAuth } from '@/contexts/AuthContext';
import { useUnsyncedCount } from '@/hooks/settings/useUnsyncedCount';

/** The dialog follows the unsynced count, which can change while it is open. */
export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const count = useUnsyncedCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsyncedWork = count > 0;

  function confirmSignOut(): void {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(hasUnsyncedWork ? 'settings.signOut.unsyncedTitle' : 'settings.signOut.title')}
          message={
            hasUnsyncedWork
              ? t('settings.signOut.unsyncedMessage', { count })
              : t('settings.signOut.message')
          }
          confirmLabel={t('settings.signOut.action')}
          icon={hasUnsyncedWork ? 'cloud-offline-outline' : 'log-out-outline'}
          isDestructive={hasUnsyncedWork}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
