import type { UseQueryResult } from '@tanstack/react-query';

import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import {
  getOpeningWithVariant,
  listOpeningsWithVariants,
} from '@/services/database/repositories/projectOpenings';

export function useOpeningsWithVariants(projectId: string): UseQueryResult<OpeningWithVariant[]> {
  return useDatabaseQuery(['openingsWithVariants', projectId], (reader) =>
    listOpeningsWithVariants(reader, projectId),
  );
}

export function useOpeningWithVariant(
  openingId: string,
): UseQueryResult<OpeningWithVariant | null> {
  return useDatabaseQuery(['openingWithVariant', openingId], (reader) =>
    getOpeningWithVariant(reader, openingId),
  );
}
