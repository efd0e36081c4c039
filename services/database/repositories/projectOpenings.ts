import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import type { RecordReader } from '@/services/database/recordReader';
import type { Variant } from '@/types/records';

/** Reads a deleted variant too: its openings keep their colour. */
async function getVariant(reader: RecordReader, id: string): Promise<Variant | null> {
  const record = await reader.getRecord('variant', id);
  return record && { ...record.data, id };
}

/** Lists a project's openings in the order in which they were measured. */
export async function listOpeningsWithVariants(
  reader: RecordReader,
  projectId: string,
): Promise<OpeningWithVariant[]> {
  const openings = await reader.listChildren('opening', projectId);
  const variantsById = new Map<string, Variant | null>();
  for (const id of new Set(openings.map((opening) => opening.variant_id))) {
    variantsById.set(id, await getVariant(reader, id));
  }
  return openings
    .sort((first, second) => Date.parse(first.created_at) - Date.parse(second.created_at))
    .map((opening) => ({ opening, variant: variantsById.get(opening.variant_id) ?? null }));
}

export async function getOpeningWithVariant(
  reader: RecordReader,
  openingId: string,
): Promise<OpeningWithVariant | null> {
  const opening = await reader.get('opening', openingId);
  return opening && { opening, variant: await getVariant(reader, opening.variant_id) };
}
