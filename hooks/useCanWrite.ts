import { useSession } from '@/contexts/SessionContext';
import { canWrite } from '@/domain/permissions/canWrite';
import type { RecordType } from '@/types/records';

export function useCanWrite(type: RecordType): boolean {
  return canWrite(useSession().member.role, type);
}
