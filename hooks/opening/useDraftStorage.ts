import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import {
  deleteOpeningDraft,
  saveOpeningDraft,
} from '@/services/database/repositories/openingDrafts';

import type { OpeningEditor } from './useOpeningEditor';

/**
 * Stores the draft on every change, with no delay, since the system may kill the app at any time.
 * Pause it while saving, or a late keystroke would recreate the draft that the save deletes.
 * Returns the function that discards the draft and its media files.
 */
export function useDraftStorage(editor: OpeningEditor, isPaused: boolean): () => void {
  const { t } = useTranslation();
  const { store } = useSession();
  const showToast = useShowToast();
  const { draft, hasChanges, form, media } = editor;
  const isEnabled = !isPaused && !form.isReadOnly;

  useEffect(() => {
    if (!isEnabled) return;
    store
      .transaction((tx) =>
        hasChanges ? saveOpeningDraft(tx, draft) : deleteOpeningDraft(tx, draft.openingId),
      )
      .catch(() => showToast({ message: t('opening.draft.storeFailed'), isError: true }));
  }, [isEnabled, hasChanges, draft, store, showToast, t]);

  return () => {
    void media.discardChanges();
    void store.transaction((tx) => deleteOpeningDraft(tx, draft.openingId));
  };
}
