import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

type Result = { confirmDiscard: () => Promise<boolean>; discardDialog: ReactNode };

/** Asks whether to discard unsaved input. Screens use it through useUnsavedChangesGuard. */
export function useDiscardConfirmation(): Result {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  return {
    confirmDiscard: () =>
      requestConfirmation({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.actions.discard'),
        cancelLabel: t('common.actions.keepEditing'),
        isDestructive: true,
      }),
    discardDialog: confirmationDialog,
  };
}
