import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import type { StockOffcut } from '@/domain/bar-plan/offcutStock';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import {
  addOffcut,
  getAnyOffcut,
  listStockOffcuts,
  removeOffcut,
} from '@/services/database/repositories/offcuts';
import type { Offcut } from '@/types/records';

export function useStockOffcuts(): UseQueryResult<StockOffcut[]> {
  return useDatabaseQuery(['stockOffcuts'], listStockOffcuts);
}

/** Stays true after the offcut is used or removed. */
export function useWasOffcutAdded(id: string): boolean | undefined {
  return useDatabaseQuery(
    ['wasOffcutAdded', id],
    async (reader) => (await getAnyOffcut(reader, id)) !== null,
  ).data;
}

export function useAddOffcut(): UseMutationResult<void, Error, Offcut> {
  return useDatabaseMutation(addOffcut);
}

/** Removes an offcut at once, and offers Undo. */
export function useRemoveOffcut(): (offcut: StockOffcut) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  const restore = useDatabaseMutation(
    (store, offcut: Offcut) => store.transaction((tx) => tx.save('offcut', offcut)),
    { onError },
  );

  return useDatabaseMutation((store, { id }: StockOffcut) => removeOffcut(store, id), {
    onError,
    onSuccess(removedOffcut, { length_mm, reservingProjectName }) {
      if (!removedOffcut) return;
      showToast({
        message: reservingProjectName
          ? t('barPlan.offcuts.removedReserved', { project: reservingProjectName })
          : t('barPlan.offcuts.removed', { length: length_mm }),
        action: { label: t('common.actions.undo'), onPress: () => restore.mutate(removedOffcut) },
      });
    },
  }).mutate;
}
