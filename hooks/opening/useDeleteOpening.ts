import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import type { Opening } from '@/types/records';

/** Returns the function that deletes an opening and offers Undo in a toast. */
export function useDeleteOpening(): (opening: Opening) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  const restoration = useDatabaseMutation<string>(
    (store, id) => store.transaction((tx) => tx.restore('opening', id)),
    { onError },
  );
  const deletion = useDatabaseMutation<Opening>(
    (store, { id }) => store.transaction((tx) => tx.remove('opening', id)),
    {
      onError,
      onSuccess: (_result, { id, ref }) =>
        showToast({
          message: t('opening.list.deleted', { reference: ref }),
          action: { label: t('common.actions.undo'), onPress: () => restoration.mutate(id) },
        }),
    },
  );
  return deletion.mutate;
}
