import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { countMediaByOpening, type MediaCount } from '@/services/database/repositories/media';

/** The photo and voice note counts, by opening id. */
export function useMediaCounts(openingIds: string[]): Record<string, MediaCount> | undefined {
  return useDatabaseQuery(['mediaCounts', openingIds], (reader) =>
    countMediaByOpening(reader, openingIds),
  ).data;
}
