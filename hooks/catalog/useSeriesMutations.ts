import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import type { SeriesContent } from '@/domain/series/seriesForm';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { deleteDraft } from '@/services/database/repositories/drafts';
import { saveSeries } from '@/services/database/repositories/series';
import type { SeriesEdit } from '@/services/database/repositories/seriesEdits';
import type { Series } from '@/types/records';

export function useSaveSeries(
  edit: SeriesEdit,
  onSaved: (series: Series) => void,
): UseMutationResult<Series, Error, SeriesContent> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  return useDatabaseMutation(
    (store, content: SeriesContent) =>
      store.transaction(async (tx) => {
        await deleteDraft(tx, edit.draftKey);
        return saveSeries(tx, edit.seriesId, content);
      }),
    {
      onSuccess(series) {
        showToast({ message: t('catalog.editor.saved', { version: series.version }) });
        onSaved(series);
      },
      onError,
    },
  );
}

/** Deletes a series and offers Undo. */
export function useDeleteSeries(onDeleted: () => void): (series: Series) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  const restoreMutation = useDatabaseMutation(
    (store, id: string) => store.transaction((tx) => tx.restore('series', id)),
    { onError },
  );
  return useDatabaseMutation(
    (store, series: Series) => store.transaction((tx) => tx.remove('series', series.id)),
    {
      onSuccess(_result, { id, name }) {
        showToast({
          message: t('catalog.detail.deleted', { name }),
          action: { label: t('common.actions.undo'), onPress: () => restoreMutation.mutate(id) },
        });
        onDeleted();
      },
      onError,
    },
  ).mutate;
}
