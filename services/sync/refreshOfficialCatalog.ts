import { eq } from 'drizzle-orm';

import { fetchOfficialCatalog } from '@/services/api/syncApi';
import { OFFICIAL_CATALOG_ID, selectLiveRows, toRecordRow } from '@/services/database/recordRows';
import { records } from '@/services/database/schema';
import { selectSetting, writeSetting } from '@/services/database/settingRows';
import { eraseRecordRows, writeRecordRows } from '@/services/database/writeRecordRows';

import type { SyncContext } from './syncContext';

/** Replaces the official series on the device, unless the server's ETag is unchanged. */
export async function refreshOfficialCatalog({ database, http }: SyncContext): Promise<void> {
  const etag = await database.read((db) => selectSetting(db, 'catalog_etag'));
  const catalog = await fetchOfficialCatalog(http, etag);
  if (!catalog) return;

  await database.write(async (context) => {
    const isOfficial = eq(records.parent_id, OFFICIAL_CATALOG_ID);
    await eraseRecordRows(context, await selectLiveRows(context.db, 'series', isOfficial));
    await writeRecordRows(
      context,
      catalog.records.map((record) => ({ previous: undefined, next: toRecordRow(record, false) })),
    );
    await writeSetting(context, 'catalog_etag', catalog.etag);
  });
}
