import { hasErrorCode } from '@/services/api/apiError';

import { pullChanges } from './pullChanges';
import { createQueuePusher } from './pushQueue';
import { refreshOfficialCatalog } from './refreshOfficialCatalog';
import type { SyncContext } from './syncContext';

const CATALOG_MAX_AGE_MS = 15 * 60_000;

/** Runs every step even if one fails, unless the connection is lost. Throws the first error. */
async function runSteps(steps: readonly (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      if (hasErrorCode(error, 'network', 'timeout')) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Returns the function that performs one sync run: push, official catalog, pull. */
export function createRecordSync(context: SyncContext): () => Promise<void> {
  const pushQueue = createQueuePusher(context);
  let catalogCheckedAtMs = -Infinity;

  async function refreshStaleCatalog(): Promise<void> {
    if (Date.now() - catalogCheckedAtMs < CATALOG_MAX_AGE_MS) return;
    await refreshOfficialCatalog(context);
    catalogCheckedAtMs = Date.now();
  }

  return () => runSteps([pushQueue, refreshStaleCatalog, () => pullChanges(context)]);
}
