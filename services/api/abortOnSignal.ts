import type { AxiosAdapter } from 'axios';

/** Wraps `send` so that `signal` aborts a request too, as the request's own signal does. */
export function abortOnSignal(send: AxiosAdapter, signal: AbortSignal): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (signal.aborted || config.signal?.aborted) abort();
    signal.addEventListener('abort', abort);
    config.signal?.addEventListener?.('abort', abort);
    try {
      return await send({ ...config, signal: controller.signal });
    } finally {
      signal.removeEventListener('abort', abort);
    }
  };
}
