import { and, count, eq, isNull, sql } from 'drizzle-orm';

import { getRemovalError, type VariantUsage } from '@/domain/variant/variantRemoval';
import type { RecordReader } from '@/services/database/recordReader';
import { toEntity } from '@/services/database/recordRows';
import type { RecordTransaction } from '@/services/database/recordStore';
import { records } from '@/services/database/schema';
import type { Variant } from '@/types/records';

async function countOpeningsByVariant(
  reader: RecordReader,
  projectId: string,
): Promise<Record<string, number>> {
  const variantId = sql<string>`json_extract(${records.data}, '$.variant_id')`;
  const isProjectOpening = and(eq(records.type, 'opening'), eq(records.parent_id, projectId));
  const rows = await reader.query([`opening:${projectId}`], (db) =>
    db
      .select({ variantId, openingCount: count() })
      .from(records)
      .where(and(isProjectOpening, isNull(records.deleted_at)))
      .groupBy(variantId),
  );
  return Object.fromEntries(rows.map((row) => [row.variantId, row.openingCount]));
}

/**
 * Returns the variants by name. A removed variant is listed while an opening uses it, which happens
 * when one device removes it and another, offline, assigns it.
 */
export async function getVariantUsage(
  reader: RecordReader,
  projectId: string,
): Promise<VariantUsage> {
  const openingCounts = await countOpeningsByVariant(reader, projectId);
  const variants = await reader.listChildren('variant', projectId);
  for (const variantId of Object.keys(openingCounts)) {
    if (variants.some((variant) => variant.id === variantId)) continue;
    const record = await reader.getRecord('variant', variantId);
    if (record) variants.push(toEntity(record));
  }
  variants.sort((first, second) => first.name.localeCompare(second.name));
  return { variants, openingCounts };
}

/** Keeps the variant if, since the user chose to remove it, a pull has made it necessary. */
export async function removeVariant(tx: RecordTransaction, variant: Variant): Promise<void> {
  const usage = await getVariantUsage(tx, variant.project_id);
  if (!getRemovalError(usage, variant.id)) tx.remove('variant', variant.id);
}
