import { useEffect, useEffectEvent } from 'react';

import type { MainScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/contexts/SessionContext';
import { useCanWrite } from '@/hooks/useCanWrite';
import { listOpeningDrafts } from '@/services/database/repositories/openingDrafts';

/** Reopens the editor once, at the start of a session, if the app ended with an unsaved opening. */
export function useRestoreOpeningDraft(navigation: MainScreenProps<'Home'>['navigation']): void {
  const { store } = useSession();
  const canEdit = useCanWrite('opening');

  const restoreDraft = useEffectEvent(async () => {
    if (!canEdit) return;
    for (const { projectId, openingId } of await listOpeningDrafts(store)) {
      if (!(await store.get('project', projectId))) continue;
      navigation.navigate('Project', { projectId });
      navigation.navigate('OpeningEditor', { projectId, openingId });
      return;
    }
  });

  useEffect(() => void restoreDraft(), []);
}
