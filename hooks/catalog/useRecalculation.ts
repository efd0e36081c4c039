import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { RecalculationPreview } from '@/domain/cut-list/previewRecalculation';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import {
  listRecalculationPreviews,
  recalculateOpenings,
} from '@/services/database/repositories/recalculation';

export function useRecalculationPreviews(
  projectId: string,
  openingId?: string,
): UseQueryResult<RecalculationPreview[]> {
  return useDatabaseQuery(['recalculationPreviews', projectId, openingId], (reader) =>
    listRecalculationPreviews(reader, projectId, openingId),
  );
}

export function useRecalculateOpenings(
  onDone: () => void,
): UseMutationResult<void, Error, string[]> {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  return useDatabaseMutation(
    (store, openingIds: string[]) => recalculateOpenings(store, openingIds, createId),
    {
      onSuccess(_result, openingIds) {
        showToast({ message: t('catalog.recalculate.done', { count: openingIds.length }) });
        onDone();
      },
      onError,
    },
  );
}
