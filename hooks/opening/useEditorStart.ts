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
import { useOpeningsWithVariants } from '@/hooks/projects/useOpeningsWithVariants';
import { useCanWrite } from '@/hooks/useCanWrite';
import { getOpeningDraft } from '@/services/database/repositories/openingDrafts';
import { getOpeningFormOptions } from '@/services/database/repositories/openings';

/** `context` follows the database. `draft` is fixed once it exists, so a sync never replaces it. */
export type EditorStart = { context: OpeningFormContext; draft: OpeningDraft };

/** `data` is null when `createDraft` has nothing to start from. */
type Result = { data: EditorStart | null | undefined; isError: boolean; refetch: () => void };

export function useEditorStart(target: EditorTarget): Result {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const { member } = useSession();
  const openingsQuery = useOpeningsWithVariants(target.projectId);
  const optionsQuery = useDatabaseQuery(['openingFormOptions', target.projectId], (reader) =>
    getOpeningFormOptions(reader, target.projectId, member.company_id),
  );
  const storedDraftQuery = useStoredDraft(target.openingId);
  const queries = [openingsQuery, optionsQuery, storedDraftQuery];
  const [draft, setDraft] = useState<OpeningDraft | null>(null);

  const openings = openingsQuery.data?.map((item) => item.opening);
  const context = openings && optionsQuery.data && { ...optionsQuery.data, openings };
  // The openings are cached for the Openings tab, and are outdated while they are refetched.
  const isCurrent = queries.every((query) => query.isSuccess && !query.isFetching);
  if (context && isCurrent && !draft) {
    const firstDraft = storedDraftQuery.data ?? createDraft(target, { t, context, createId });
    if (firstDraft) setDraft(firstDraft);
  }

  const emptyResult = isCurrent ? null : undefined;
  return {
    data: context && draft ? { context, draft } : emptyResult,
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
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
