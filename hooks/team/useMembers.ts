import type { UseQueryResult } from '@tanstack/react-query';

import { sortMembers } from '@/domain/team/members';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { Member } from '@/types/records';

export function useMembers(): UseQueryResult<Member[]> {
  return useDatabaseQuery(['members'], async (reader) => sortMembers(await reader.list('member')));
}
