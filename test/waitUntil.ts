import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 60_000;

/** Polls until `isMet` returns a truthy value. */
export async function waitUntil(isMet: () => unknown): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadlineMs) throw new Error(`Timeout while waiting for ${isMet}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
