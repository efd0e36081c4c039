import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { OpeningFormContext } from '@/domain/opening-form/formValues';
import {
  createDraft,
  type EditorTarget,
  type OpeningDraft,
} from '@/domain/opening-form/openingDraft';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useCanWrite } from '@/hooks/useCanWrite';
import { getOpeningDraft } from '@/services/database/repositories/openingDrafts';
import { getOpeningFormContext } from '@/services/database/repositories/openings';

/** `context` follows the database. `draft` is fixed once it exists, so a sync never replaces it. */
export type EditorStart = { context: OpeningFormContext; draft: OpeningDraft };

/** `data` is null when `createDraft` has nothing to start from. */
type Result = { data: EditorStart | null | undefined; isError: boolean; refetch: () => void };

export function useEditorStart(target: EditorTarget): Result {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const { member } = useSession();
  const contextQuery = useDatabaseQuery(['openingFormContext', target.projectId], (reader) =>
    getOpeningFormContext(reader, target.projectId, member.company_id),
  );
  const storedDraftQuery = useStoredDraft(target.openingId);
  const [draft, setDraft] = useState<OpeningDraft | null>(null);

  const context = contextQuery.data;
  const isLoaded = context !== undefined && storedDraftQuery.isSuccess;
  if (isLoaded && !draft) {
    const firstDraft = storedDraftQuery.data ?? createDraft(target, { t, context, createId });
    if (firstDraft) setDraft(firstDraft);
  }

  return {
    data: isLoaded ? draft && { context, draft } : undefined,
    isError: contextQuery.isError || storedDraftQuery.isError,
    refetch() {
      void contextQuery.refetch();
      void storedDraftQuery.refetch();
    },
  };
}

/** Reads the draft once per editor: the editor itself rewrites it on every keystroke. */
function useStoredDraft(openingId: string | undefined) {
  const { store } = useSession();
  const canEdit = useCanWrite('opening');
  return useQuery({
    queryKey: ['storedOpeningDraft', useId()],
    queryFn: async () => (openingId && canEdit ? getOpeningDraft(store, openingId) : null),
    staleTime: Infinity,
    gcTime: 0,
  });
}
