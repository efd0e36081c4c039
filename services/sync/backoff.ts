const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads the devices that an outage disconnected at once. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
