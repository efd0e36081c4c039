import type { OpeningDraft } from '@/domain/opening-form/openingDraft';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listOpeningDrafts } from '@/services/database/repositories/openingDrafts';

export function useOpeningDrafts(projectId: string): OpeningDraft[] {
  const { data: drafts = [] } = useDatabaseQuery(['openingDrafts'], listOpeningDrafts);
  return drafts.filter((draft) => draft.projectId === projectId);
}
