import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { RecordReader } from '@/services/database/recordReader';
import type { Opening, RecordOf } from '@/types/records';

import { listDeletedRecords } from './deletedRecords';

type DeletedRecord = RecordOf<'project'> | RecordOf<'opening'>;

export type DeletedItem = {
  type: DeletedRecord['type'];
  id: string;
  name: string;
  /** The name of a project's client, or of an opening's project. */
  parentName: string;
  deletedAt: string;
  /** Null for someone who is no longer a member. */
  deletedByName: string | null;
  opening: Omit<Opening, 'id'> | null;
};

function getParentId(record: DeletedRecord): string {
  return record.type === 'project' ? record.data.client_id : record.data.project_id;
}

/**
 * Returns deleted projects and openings, the latest first. An opening is left out while its project
 * is deleted too, since restoring it would show nothing.
 */
export async function listDeletedItems(reader: RecordReader): Promise<DeletedItem[]> {
  const projects = await listDeletedRecords(reader, 'project');
  const openings = await listDeletedRecords(reader, 'opening');
  const parents = [
    ...(await reader.getMany('client', projects.map(getParentId))),
    ...(await reader.getMany('project', openings.map(getParentId))),
  ];
  const members = await reader.list('member');

  const items = [...projects, ...openings].flatMap((record): DeletedItem[] => {
    const parent = parents.find(({ id }) => id === getParentId(record));
    if (!parent || !record.deleted_at) return [];
    const item = {
      type: record.type,
      id: record.id,
      name: record.type === 'project' ? record.data.name : formatOpeningTitle(record.data),
      parentName: parent.name,
      deletedAt: record.deleted_at,
      deletedByName: members.find(({ id }) => id === record.updated_by)?.display_name ?? null,
      opening: record.type === 'opening' ? record.data : null,
    };
    return [item];
  });
  return items.sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}
