import {
  DEFAULT_TRIANGLE_CONVENTION,
  type TriangleConvention,
} from '@/domain/drawing/drawableOpening';
import { useCompany } from '@/hooks/team/useCompany';

export function useTriangleConvention(): TriangleConvention {
  return useCompany()?.triangle_points_to ?? DEFAULT_TRIANGLE_CONVENTION;
}
