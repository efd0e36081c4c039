import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import {
  type SeriesEdit,
  type SeriesEditTarget,
  startSeriesEdit,
} from '@/services/database/repositories/seriesEdits';

/** Reads once per mount and tracks nothing, so a change arriving by sync never resets the form. */
export function useSeriesEdit(target: SeriesEditTarget): UseQueryResult<SeriesEdit | null> {
  const { t } = useTranslation();
  const { store } = useSession();
  const { createId } = useDeviceServices();
  const mountId = useId();
  return useQuery({
    queryKey: ['seriesEdit', mountId, target],
    queryFn: () => startSeriesEdit(store, target, t, createId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useIsSeriesChangedElsewhere({ seriesId, baseUpdatedAt }: SeriesEdit): boolean {
  const { data: record } = useDatabaseQuery(['seriesRecord', seriesId], (reader) =>
    reader.getRecord('series', seriesId),
  );
  return !!record && baseUpdatedAt !== null && record.updated_at !== baseUpdatedAt;
}
