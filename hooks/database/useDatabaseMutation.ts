import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import type { RecordStore } from '@/services/database/recordStore';

/** The queries that `write` affects refresh by themselves. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (store: RecordStore, input: Input) => Promise<Result>,
  callbacks?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, Error, Input> {
  const { store } = useSession();
  return useMutation({ ...callbacks, mutationFn: (input) => write(store, input) });
}
