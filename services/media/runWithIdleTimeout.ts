import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

const IDLE_TIMEOUT_MS = 30_000;
/** Upload progress ends when the socket buffer takes the last byte, long before it is sent. */
const BUFFER_DRAIN_TIMEOUT_MS = 120_000;

/** Runs a request that may take any time in total, and aborts it once no bytes are moving. */
export async function runWithIdleTimeout<Result>(
  sendRequest: (config: AxiosRequestConfig) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    // axios throttles progress events, so the last one can follow the response.
    if (!isSettled) timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer(IDLE_TIMEOUT_MS);
  try {
    return await sendRequest({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }: AxiosProgressEvent) =>
        restartTimer(progress === 1 ? BUFFER_DRAIN_TIMEOUT_MS : IDLE_TIMEOUT_MS),
      onDownloadProgress: () => restartTimer(IDLE_TIMEOUT_MS),
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
