import type { UseMutationResult } from '@tanstack/react-query';

import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import type { Company } from '@/types/records';

export function useCompanyUpdate(
  company: Company,
  onSuccess: () => void,
): UseMutationResult<void, Error, Partial<Company>> {
  return useDatabaseMutation(
    (store, changes) => store.transaction((tx) => tx.save('company', { ...company, ...changes })),
    { onSuccess },
  );
}
