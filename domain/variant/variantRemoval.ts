import type { Variant } from '@/types/records';

/** A project's variants, and the number of its openings by variant id. */
export type VariantUsage = { variants: Variant[]; openingCounts: Record<string, number> };

type RemovalError = 'in_use' | 'last_variant';

/** Returns why the variant cannot be removed, or null if it can. */
export function getRemovalError(usage: VariantUsage, variantId: string): RemovalError | null {
  if (usage.openingCounts[variantId]) return 'in_use';
  return usage.variants.some((variant) => variant.id !== variantId) ? null : 'last_variant';
}
