import type { Opening, Variant } from '@/types/records';

/** `variant` is null only until a sync in progress delivers it. */
export type OpeningWithVariant = { opening: Opening; variant: Variant | null };
