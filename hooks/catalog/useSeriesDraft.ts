import { useEffect } from 'react';

import type { SeriesFormValues } from '@/domain/series/seriesForm';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { deleteDraft, saveDraft } from '@/services/database/repositories/drafts';
import type { SeriesDraft, SeriesEdit } from '@/services/database/repositories/seriesEdits';

/**
 * Keeps `unsavedValues` on the device, since the system may end the app while its user reads a
 * catalogue in another. Null removes the draft. Returns the function that discards it.
 */
export function useSeriesDraft(
  { draftKey, baseUpdatedAt }: SeriesEdit,
  unsavedValues: SeriesFormValues | null,
): () => void {
  const { mutate } = useDatabaseMutation((store, values: SeriesFormValues | null) =>
    store.transaction((tx) =>
      values
        ? saveDraft(tx, draftKey, { values, baseUpdatedAt } satisfies SeriesDraft)
        : deleteDraft(tx, draftKey),
    ),
  );
  useEffect(() => mutate(unsavedValues), [mutate, unsavedValues]);
  return () => mutate(null);
}
