import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildClientSearchIndex, searchClients } from '@/domain/projects/clientSearch';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { Client } from '@/types/records';

type Result = Pick<UseQueryResult, 'isError' | 'refetch'> & { data: Client[] | undefined };

export function useClientSearch(search: string): Result {
  const { data, isError, refetch } = useDatabaseQuery(['clientSearchIndex'], async (reader) =>
    buildClientSearchIndex(await reader.list('client')),
  );
  const clients = useMemo(() => data && searchClients(data, search), [data, search]);
  return { data: clients, isError, refetch };
}
