import { dequal } from 'dequal';

import type { ProjectRecords } from '@/domain/projects/projectForm';
import type { VariantUsage } from '@/domain/variant/variantRemoval';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordStore } from '@/services/database/recordStore';
import type { Client, Project, Variant } from '@/types/records';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { getVariantUsage, removeVariant } from './variants';

type ProjectEdit = {
  /** The stored records as the form first showed them. Null or empty for new ones. */
  before: { client: Client | null; project: Project | null; variants: Variant[] };
  after: ProjectRecords;
};

/** Returns null if the project is deleted, or if it or its client has not been pulled. */
export async function getProjectRecords(
  reader: RecordReader,
  projectId: string,
): Promise<(ProjectRecords & VariantUsage) | null> {
  const project = await reader.get('project', projectId);
  const client = project && (await reader.get('client', project.client_id));
  return client && { project, client, ...(await getVariantUsage(reader, projectId)) };
}

/** Finds the one stored client that `client` only repeats the name of. */
async function findDuplicateClient(reader: RecordReader, client: Client): Promise<Client | null> {
  if (client.phone || client.notes) return null;
  const name = normalizeSearchText(client.name);
  const [match, ...otherMatches] = (await reader.list('client')).filter(
    (storedClient) => normalizeSearchText(storedClient.name) === name,
  );
  return match && otherMatches.length === 0 ? match : null;
}

/** Writes only the records that the user changed, so that others' edits to the rest survive. */
export function saveProject(store: RecordStore, { before, after }: ProjectEdit): Promise<void> {
  return store.transaction(async (tx) => {
    const duplicate = before.client ? null : await findDuplicateClient(tx, after.client);
    if (!duplicate && !dequal(before.client, after.client)) tx.save('client', after.client);

    const project = { ...after.project, client_id: (duplicate ?? after.client).id };
    if (!dequal(before.project, project)) tx.save('project', project);

    for (const variant of after.variants) {
      if (!before.variants.some((other) => dequal(other, variant))) tx.save('variant', variant);
    }
    for (const variant of before.variants) {
      if (!after.variants.some(({ id }) => id === variant.id)) await removeVariant(tx, variant);
    }
  });
}

/** Unlike the project's summary, this is also available after the project is deleted. */
export async function getProjectOverview(
  reader: RecordReader,
  projectId: string,
): Promise<{ name: string; client: Client | null; isDeleted: boolean } | null> {
  const record = await reader.getRecord('project', projectId);
  if (!record) return null;
  const client = await reader.get('client', record.data.client_id);
  return { name: record.data.name, client, isDeleted: record.deleted_at !== null };
}
