import type { PushResult } from '@/services/api/syncApi';
import { formatRecordKey } from '@/services/database/bulkSql';
import type { WriteContext } from '@/services/database/database';
import { selectRowsByKey } from '@/services/database/recordRows';
import type { SyncRecord } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { applyServerRecords } from './applyServerRecords';
import { deleteQueueEntries, updateQueueEntries } from './queueEntries';

export type PushOutcome = Pick<PushResult, 'status' | 'record' | 'error'> & { sent: SyncRecord };

function listSentRecords(outcomes: readonly PushOutcome[]): SyncRecord[] {
  return outcomes.map((outcome) => outcome.sent);
}

export async function applyPushResults(
  context: WriteContext,
  outcomes: readonly PushOutcome[],
  userId: string,
): Promise<void> {
  const rows = await selectRowsByKey(context.db, listSentRecords(outcomes));
  // A record edited again during the request stays pending, whatever the answer was.
  const currentOutcomes = outcomes.filter(
    ({ sent }) => rows.get(formatRecordKey(sent))?.updated_at === sent.updated_at,
  );

  for (const [error_code, group] of groupBy(currentOutcomes, (outcome) => outcome.error?.code)) {
    if (error_code) await updateQueueEntries(context, listSentRecords(group), { error_code });
    else await deleteQueueEntries(context, listSentRecords(group));
  }

  const appliedOutcomes = currentOutcomes.filter((outcome) => outcome.status === 'applied');
  const appliedKeys = new Set(listSentRecords(appliedOutcomes).map(formatRecordKey));
  const serverRecords = outcomes.flatMap((outcome) => outcome.record ?? []);
  await applyServerRecords(context, serverRecords, { userId, appliedKeys });
}
