import type { Variant } from '@/types/records';

export type VariantUsage = {
  variants: Variant[];
  /** The number of the project's openings by variant id. */
  openingCounts: Record<string, number>;
  /** The variants of the openings that have a checked piece. */
  cutVariantIds: string[];
};

type RemovalError = 'in_use' | 'last_variant';

/** Returns why the variant cannot be removed, or null if it can. */
export function getRemovalError(usage: VariantUsage, variantId: string): RemovalError | null {
  if (usage.openingCounts[variantId]) return 'in_use';
  return usage.variants.some((variant) => variant.id !== variantId) ? null : 'last_variant';
}
