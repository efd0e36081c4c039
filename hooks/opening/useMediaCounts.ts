import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { countMediaByOpening, type MediaCount } from '@/services/database/repositories/media';

/** The photo and voice note counts of the project's openings, by opening id. */
export function useMediaCounts(projectId: string): Record<string, MediaCount> | undefined {
  return useDatabaseQuery(['mediaCounts', projectId], async (reader) => {
    const openings = await reader.listChildren('opening', projectId);
    return countMediaByOpening(
      reader,
      openings.map(({ id }) => id),
    );
  }).data;
}
