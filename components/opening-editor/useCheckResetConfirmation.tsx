import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PieceChangeList } from '@/components/catalog/PieceChangeList';
import { useConfirmation } from '@/components/ui/useConfirmation';
import type { CheckReset } from '@/services/database/repositories/openings';

type Result = {
  confirmCheckReset: (checkReset: CheckReset) => Promise<boolean>;
  checkResetDialog: ReactNode;
};

/** Asks before a save clears the workshop's checks. */
export function useCheckResetConfirmation(): Result {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  return {
    checkResetDialog: confirmationDialog,
    confirmCheckReset: ({ checkedCount, changes }) =>
      requestConfirmation({
        title: t('opening.checkReset.title'),
        message: t(changes.length > 0 ? 'opening.checkReset.changed' : 'opening.checkReset.same', {
          count: checkedCount,
        }),
        details: <PieceChangeList changes={changes} />,
        confirmLabel: t('opening.checkReset.confirm'),
        cancelLabel: t('common.actions.keepEditing'),
        icon: 'cut-outline',
        isDestructive: true,
      }),
  };
}
