import axios, { type AxiosInstance } from 'axios';

import { toApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Creates a client that sends no token and rejects with ApiError. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, not as the ECONNABORTED of any aborted request.
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));
  return http;
}
