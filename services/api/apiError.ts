import { isAxiosError } from 'axios';

import type { Schemas } from '@/types/records';

type ErrorResponse = Schemas['ErrorResponse'];

/** The server's stable codes, and two for a request that got no response. */
export type ApiErrorCode = ErrorResponse['code'] | 'network' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status; null when there was no response. */
    readonly status: number | null = null,
    /** For invalid_request, the names of the invalid inputs. */
    readonly fields: readonly string[] = [],
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Converts an axios error, and returns any other error unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network', error.message);
  }
  const { status, data } = error.response;
  // A reverse proxy's error page has no code.
  const defaultCode = status === 413 ? 'payload_too_large' : 'service_unavailable';
  return new ApiError(
    data?.code ?? defaultCode,
    data?.message ?? error.message,
    status,
    data?.fields ?? [],
  );
}
