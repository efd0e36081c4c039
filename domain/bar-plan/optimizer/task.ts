/** A long computation. Each `yield` allows a pause, and may give the progress from 0 to 1. */
export type Task<Result> = Generator<number | void, Result, void>;

export type TaskOptions = { signal?: AbortSignal; onProgress?: (progress: number) => void };

// A pause costs about one frame in React Native, so shorter slices would mostly wait.
const TIME_SLICE_MS = 20;

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled through its signal.');
  }
}

/**
 * Runs `task` in time slices, so that the UI stays responsive. The clock decides only when to
 * pause, never the result. Rejects with CancellationError once `signal` is aborted.
 */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let progress = 0;
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new CancellationError();

    const sliceEnd = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      progress = step.value ?? progress;
    } while (performance.now() < sliceEnd);
    onProgress?.(progress);
  }
}
