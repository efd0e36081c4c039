import type { TriangleConvention } from '@/domain/drawing/drawableOpening';

export function useTriangleConvention(): TriangleConvention {
  return 'handle';
}
