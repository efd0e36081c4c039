import { useQuery } from '@tanstack/react-query';

import type { Attachment } from '@/services/database/repositories/media';
import { loadMediaUri } from '@/services/media/loadMediaUri';

import { useMediaContext } from './useMediaContext';

const RETRY_INTERVAL_MS = 5000;

/** Returns undefined while the file is loading, and null while it is unavailable. */
export function useMediaUri(attachment: Attachment): string | null | undefined {
  const context = useMediaContext();
  const { data, errorUpdateCount } = useQuery({
    // An upload sets object_key, which must not reload a file that is already on this device.
    queryKey: [
      'mediaUri',
      attachment.id,
      attachment.upload_state ? 'local' : attachment.object_key,
    ],
    queryFn: () => loadMediaUri(context, attachment),
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return data === undefined && errorUpdateCount > 0 ? null : data;
}
