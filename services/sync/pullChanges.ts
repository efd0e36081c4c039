import { pullPage, type PullPage } from '@/services/api/syncApi';
import type { WriteContext } from '@/services/database/database';
import { selectSetting, writeSetting } from '@/services/database/settingRows';

import { applyServerRecords } from './applyServerRecords';
import { resetForNewEpoch } from './resetForNewEpoch';
import type { SyncContext } from './syncContext';

async function advanceFirstPull(context: WriteContext, page: PullPage): Promise<void> {
  const progress = await selectSetting(context.db, 'first_pull_progress');
  if (!progress) return;
  const received_count = progress.received_count + page.records.length;
  // Only the first page reports remaining_count.
  const total_count = Math.max(progress.total_count, received_count + (page.remaining_count ?? 0));
  const nextProgress = page.has_more ? { received_count, total_count } : null;
  await writeSetting(context, 'first_pull_progress', nextProgress);
}

/** Stores a page with its cursor. Returns whether there is more to pull. */
async function applyPage(context: WriteContext, page: PullPage, userId: string): Promise<boolean> {
  const knownEpoch = await selectSetting(context.db, 'database_epoch');
  await writeSetting(context, 'database_epoch', page.database_epoch);
  if (knownEpoch !== null && knownEpoch !== page.database_epoch) {
    await resetForNewEpoch(context);
    return true;
  }
  await applyServerRecords(context, page.records, { userId });
  await writeSetting(context, 'pull_cursor', page.cursor);
  await writeSetting(context, 'last_pulled_at', page.server_time);
  await advanceFirstPull(context, page);
  return page.has_more;
}

/** Pulls one page at a time, so memory does not grow with the size of the company. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, http, userId } = context;
  for (let hasMore = true; hasMore;) {
    const cursor = await database.read((db) => selectSetting(db, 'pull_cursor'));
    const requestedAtMs = Date.now();
    const page = await pullPage(http, cursor);
    const clockOffsetMs = Date.parse(page.server_time) - (requestedAtMs + Date.now()) / 2;

    hasMore = await database.write(async (writeContext) => {
      await writeSetting(writeContext, 'clock_offset_ms', Math.round(clockOffsetMs));
      return applyPage(writeContext, page, userId);
    });
  }
}
