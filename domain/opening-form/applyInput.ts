import { calculateOpening } from '@/domain/cut-list/calculateOpening';
import { hasCalculationInputChanged } from '@/domain/cut-list/hasCalculationInputChanged';
import type { Opening, Series } from '@/types/records';

import type { OpeningInput } from './formSchema';

export type OpeningEdit = {
  id: string;
  project_id: string;
  input: OpeningInput;
  series: Series | null;
};

/**
 * Builds the opening to save. It keeps the pieces of `stored`, and so their checks, unless a
 * calculation input changed. Returns null if a calculation is needed and `series` is null.
 */
export function applyInput(
  { input, series, ...identity }: OpeningEdit,
  stored: Opening | null,
  createId: () => string,
): Opening | null {
  if (stored && !hasCalculationInputChanged(stored, input)) return { ...stored, ...input };
  const created_at = stored?.created_at ?? new Date().toISOString();
  return series && calculateOpening({ ...identity, ...input, created_at }, series, createId);
}
