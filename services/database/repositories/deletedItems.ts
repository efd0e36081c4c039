import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import type { RecordReader } from '@/services/database/recordReader';
import type { Opening, RecordOf } from '@/types/records';

import { listDeletedRecords } from './deletedRecords';

type DeletedRecord = RecordOf<'project'> | RecordOf<'opening'> | RecordOf<'series'>;

type Description = { name: string; detail: string; opening?: Omit<Opening, 'id'> };

export type DeletedItem = Description & {
  type: DeletedRecord['type'];
  id: string;
  deletedAt: string;
  /** Undefined for someone who is no longer a member. */
  deletedByName: string | undefined;
};

/** Returns null for an opening whose project is deleted too: restoring it would show nothing. */
function describeRecord(record: DeletedRecord, namesById: Map<string, string>): Description | null {
  switch (record.type) {
    case 'project':
      return { name: record.data.name, detail: namesById.get(record.data.client_id) ?? '' };
    case 'series':
      return { name: record.data.name, detail: record.data.material };
    case 'opening': {
      const opening = record.data;
      const projectName = namesById.get(opening.project_id);
      if (!projectName) return null;
      const detail = `${formatSize(opening)} · ${projectName}`;
      return { name: formatOpeningTitle(opening), detail, opening };
    }
  }
}

/** Returns deleted projects, openings and company series, the latest first. */
export async function listDeletedItems(reader: RecordReader): Promise<DeletedItem[]> {
  const projects = await listDeletedRecords(reader, 'project');
  const openings = await listDeletedRecords(reader, 'opening');
  const series = await listDeletedRecords(reader, 'series');
  const companySeries = series.filter(({ data }) => data.source === 'custom');
  const clientIds = projects.map(({ data }) => data.client_id);
  const projectIds = openings.map(({ data }) => data.project_id);
  const parents = [
    ...(await reader.getMany('client', clientIds)),
    ...(await reader.getMany('project', projectIds)),
  ];
  const namesById = new Map(parents.map(({ id, name }) => [id, name]));
  const members = await reader.list('member');

  const items = [...projects, ...openings, ...companySeries].flatMap((record) => {
    const { type, id, deleted_at, updated_by } = record;
    const description = describeRecord(record, namesById);
    if (!description || !deleted_at) return [];
    const deletedByName = members.find((member) => member.id === updated_by)?.display_name;
    return { ...description, type, id, deletedAt: deleted_at, deletedByName };
  });
  return items.sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}
