import type { RecordReader } from '@/services/database/recordReader';
import { getOpeningProgress } from '@/services/database/repositories/production';
import type { SyncRecord } from '@/types/records';

import { listFailedRecords, type FailedRecord } from './failedRecords';
import { listNotices, type SyncNotice } from './notices';

/** Of each kind. The rest appear as the listed ones are dealt with. */
const MAX_ITEM_COUNT = 50;

/** `location` names the project, and for a child of an opening also the opening. */
export type FailedItem = FailedRecord & { location: string };

export type NoticeItem = SyncNotice & {
  location: string;
  /** Empty for a member whose account was deleted. */
  authorName: string;
  /** The checked pieces that Restore would reset. */
  resetCheckCount: number;
};

async function getLocation(reader: RecordReader, { data }: SyncRecord): Promise<string> {
  if ('project_id' in data) {
    return (await reader.getRecord('project', data.project_id))?.data.name ?? '';
  }
  const opening = 'opening_id' in data && (await reader.getRecord('opening', data.opening_id));
  if (!opening) return '';
  return [await getLocation(reader, opening), opening.data.ref].filter(Boolean).join(' · ');
}

async function countChecksResetBy(reader: RecordReader, restored: SyncRecord): Promise<number> {
  if (restored.type !== 'opening' || restored.deleted_at) return 0;
  const opening = await reader.get('opening', restored.id);
  if (opening?.calculation_id === restored.data.calculation_id) return 0;
  return (await getOpeningProgress(reader, restored.id))?.checked_count ?? 0;
}

export async function getNoticeItem(reader: RecordReader, notice: SyncNotice): Promise<NoticeItem> {
  const authorId = notice.current_record.updated_by;
  const author = authorId === null ? null : await reader.getRecord('member', authorId);
  const location = await getLocation(reader, notice.current_record);
  const resetCheckCount = await countChecksResetBy(reader, notice.previous_record);
  return { ...notice, location, authorName: author?.data.display_name ?? '', resetCheckCount };
}

/** Lists the rejected records and the notices, with the names needed to show them. */
export async function listReviewItems(
  reader: RecordReader,
): Promise<{ failed: FailedItem[]; notices: NoticeItem[] }> {
  const failedRecords = await listFailedRecords(reader, MAX_ITEM_COUNT);
  const notices = await listNotices(reader, MAX_ITEM_COUNT);
  const getFailedItem = async (failed: FailedRecord): Promise<FailedItem> => ({
    ...failed,
    location: await getLocation(reader, failed.record),
  });
  return {
    failed: await Promise.all(failedRecords.map(getFailedItem)),
    notices: await Promise.all(notices.map((notice) => getNoticeItem(reader, notice))),
  };
}
