import { and, count, eq, sql } from 'drizzle-orm';

import { getRemovalError, type VariantUsage } from '@/domain/variant/variantRemoval';
import type { RecordReader } from '@/services/database/recordReader';
import { toEntity } from '@/services/database/recordRows';
import type { RecordTransaction } from '@/services/database/recordStore';
import { openingSummaries, records } from '@/services/database/schema';
import type { Variant } from '@/types/records';

function countOpeningsByVariant(reader: RecordReader, projectId: string) {
  const variantId = sql<string>`json_extract(${records.data}, '$.variant_id')`;
  const checkedCount = sql<number>`sum(${openingSummaries.checked_count})`;
  const isOpening = and(eq(records.type, 'opening'), eq(records.id, openingSummaries.opening_id));
  // CROSS JOIN makes SQLite start from the project's openings, not from all of the company's.
  return reader.query([`opening:${projectId}`, `project_summaries:${projectId}`], (db) =>
    db
      .select({ variantId, checkedCount, openingCount: count() })
      .from(openingSummaries)
      .crossJoin(records)
      .where(and(eq(openingSummaries.project_id, projectId), isOpening))
      .groupBy(variantId),
  );
}

/**
 * Returns the variants by name. A removed variant is listed while an opening uses it, which happens
 * when one device removes it and another, offline, assigns it.
 */
export async function getVariantUsage(
  reader: RecordReader,
  projectId: string,
): Promise<VariantUsage> {
  const counts = await countOpeningsByVariant(reader, projectId);
  const openingCounts = Object.fromEntries(counts.map((row) => [row.variantId, row.openingCount]));
  const cutVariantIds = counts.filter((row) => row.checkedCount > 0).map((row) => row.variantId);
  const variants = await reader.listChildren('variant', projectId);
  for (const variantId of Object.keys(openingCounts)) {
    if (variants.some((variant) => variant.id === variantId)) continue;
    const record = await reader.getRecord('variant', variantId);
    if (record) variants.push(toEntity(record));
  }
  variants.sort((first, second) => first.name.localeCompare(second.name));
  return { variants, openingCounts, cutVariantIds };
}

/** Keeps the variant if, since the user chose to remove it, a pull has made it necessary. */
export async function removeVariant(tx: RecordTransaction, variant: Variant): Promise<void> {
  const usage = await getVariantUsage(tx, variant.project_id);
  if (!getRemovalError(usage, variant.id)) tx.remove('variant', variant.id);
}
