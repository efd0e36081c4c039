import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

import type { Schemas } from '@/types/records';

export type FakeRequest = {
  /** The method and path, such as "POST /sync/push". */
  route: string;
  body: unknown;
  params: Record<string, string | null | undefined>;
  headers: Record<string, unknown>;
  timeoutMs: number | undefined;
};

type FakeResponse = { status?: number; data?: unknown; headers?: Record<string, string> };

export type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** Thrown by a handler to answer with the API's error body. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorResponse']['code'],
  ) {
    super(code);
  }
}

export function buildNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function buildTimeoutError(): AxiosError {
  return new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

function toErrorResponse(error: unknown): FakeResponse {
  if (!(error instanceof FakeApiError)) throw error;
  return { status: error.status, data: { code: error.code, message: error.code, fields: [] } };
}

export function createFakeAdapter(handle: (request: FakeRequest) => Promise<FakeResponse>) {
  const adapter: AxiosAdapter = async (config) => {
    const cancellation = new Promise<never>((_resolve, reject) => {
      if (config.signal?.aborted) throw new CanceledError();
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      timeoutMs: config.timeout,
    };
    const result = await Promise.race([cancellation, handle(request).catch(toErrorResponse)]);
    const { status = 200, headers = {} } = result;
    const data = config.responseType && status < 400 ? result.data : JSON.stringify(result.data);
    const response = { status, statusText: '', headers, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return adapter;
}
