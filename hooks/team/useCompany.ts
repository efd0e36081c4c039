import { useSession } from '@/contexts/SessionContext';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { Company } from '@/types/records';

/** Returns null until the company's record has been pulled and read. */
export function useCompany(): Company | null {
  const companyId = useSession().member.company_id;
  const query = useDatabaseQuery(['company', companyId], (reader) =>
    reader.get('company', companyId),
  );
  return query.data ?? null;
}
