import { getBackoffDelayMs } from './backoff';

type TaskRunner = {
  /** Runs the task now, or once more after the run in progress. Resolves when the runner is idle. */
  requestRun: () => Promise<void>;
  /** Cancels any retry and refuses further runs. Resolves when the run in progress has ended. */
  stop: () => Promise<void>;
};

/** Runs `task` one run at a time, and retries with backoff while it rejects. */
export function createTaskRunner(task: () => Promise<void>): TaskRunner {
  let activeLoop: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;

  async function runWhileRequested(): Promise<void> {
    do {
      isRunRequested = false;
      failureCount = await task().then(
        () => 0,
        () => failureCount + 1,
      );
    } while (isRunRequested && !isStopped);

    activeLoop = undefined;
    if (failureCount > 0 && !isStopped) {
      retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
    }
  }

  async function requestRun(): Promise<void> {
    if (isStopped) return;
    clearTimeout(retryTimer);
    isRunRequested = true;
    activeLoop ??= runWhileRequested();
    await activeLoop;
  }

  async function stop(): Promise<void> {
    isStopped = true;
    clearTimeout(retryTimer);
    await activeLoop;
  }

  return { requestRun, stop };
}
