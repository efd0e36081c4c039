import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';

type Result = {
  /** Offers Undo in a toast. */
  deleteProject: (name: string) => void;
  restoreProject: () => void;
  isDeletedHere: boolean;
};

export function useProjectDeletion(projectId: string, onDeleted: () => void): Result {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  const restoration = useDatabaseMutation(
    (store) => store.transaction((tx) => tx.restore('project', projectId)),
    { onError },
  );
  const deletion = useDatabaseMutation<string>(
    (store) => store.transaction((tx) => tx.remove('project', projectId)),
    {
      onError,
      onSuccess(_result, name) {
        const action = { label: t('common.actions.undo'), onPress: () => restoration.mutate() };
        showToast({ message: t('projects.header.deleted', { name }), action });
        onDeleted();
      },
    },
  );
  return {
    deleteProject: deletion.mutate,
    restoreProject: () => restoration.mutate(),
    isDeletedHere: deletion.isPending || deletion.isSuccess,
  };
}
