import { useSession } from '@/contexts/SessionContext';
import {
  DEFAULT_TRIANGLE_CONVENTION,
  type TriangleConvention,
} from '@/domain/drawing/drawableOpening';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

export function useTriangleConvention(): TriangleConvention {
  const companyId = useSession().member.company_id;
  const { data: company } = useDatabaseQuery(['triangleConvention', companyId], (reader) =>
    reader.get('company', companyId),
  );
  return company?.triangle_points_to ?? DEFAULT_TRIANGLE_CONVENTION;
}
