import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/useConfirmation';
import type { MediaKind } from '@/domain/media/mediaChanges';

type Result = { confirmDeletion: () => Promise<boolean>; confirmationDialog: ReactNode };

export function useDeleteConfirmation(kind: MediaKind): Result {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  return {
    confirmDeletion: () =>
      requestConfirmation({
        title: t(`media.deletion.${kind}`),
        message: t('media.deletion.message'),
        confirmLabel: t('common.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
      }),
    confirmationDialog,
  };
}
