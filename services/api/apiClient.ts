import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';

import type { Schemas } from '@/types/records';

import { abortOnSignal } from './abortOnSignal';
import { ApiError, hasErrorCode } from './apiError';
import { createHttpClient } from './httpClient';

export type Credentials = Schemas['AuthResponse'];

type ApiClientOptions = {
  apiUrl: string;
  getCredentials: () => Credentials;
  onRefreshed: (credentials: Credentials) => Promise<void>;
  /** The server no longer accepts the tokens, so the member must sign in again. */
  onExpired: () => void;
};

export type ApiClient = {
  /** Sends the access token, refreshes it once after a 401, and rejects with ApiError. */
  http: AxiosInstance;
  apiUrl: string;
  getAccessToken: () => string;
  /** Replaces `rejectedAccessToken`. Concurrent callers share one request. */
  refreshTokens: (rejectedAccessToken: string) => Promise<void>;
  /** Aborts the requests in progress and refuses new ones. */
  close: () => void;
};

function isUnauthorized(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response?.status === 401;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, getCredentials, onRefreshed, onExpired } = options;
  const abortController = new AbortController();
  const anonymousHttp = createHttpClient(apiUrl);
  const http = createHttpClient(apiUrl);
  const send = abortOnSignal(axios.getAdapter(http.defaults.adapter), abortController.signal);
  const getAccessToken = (): string => getCredentials().access_token;
  let pendingRefresh: Promise<void> | null = null;

  async function requestTokens(): Promise<void> {
    try {
      const { data } = await anonymousHttp.post<Credentials>(
        '/auth/refresh',
        { refresh_token: getCredentials().refresh_token },
        { signal: abortController.signal },
      );
      await onRefreshed(data);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) onExpired();
      throw error;
    }
  }

  async function refreshTokens(rejectedAccessToken: string): Promise<void> {
    if (rejectedAccessToken !== getAccessToken()) return;
    pendingRefresh ??= requestTokens().finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  /** Resolves to null if the server rejects `accessToken`. */
  async function sendWithToken(
    config: Parameters<AxiosAdapter>[0],
    accessToken: string,
  ): Promise<AxiosResponse | null> {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    try {
      return await send(config);
    } catch (error) {
      if (isUnauthorized(error)) return null;
      throw error;
    }
  }

  http.defaults.adapter = async (config) => {
    const accessToken = getAccessToken();
    const response = await sendWithToken(config, accessToken);
    if (response) return response;

    await refreshTokens(accessToken);
    const retryResponse = await sendWithToken(config, getAccessToken());
    if (retryResponse) return retryResponse;

    onExpired();
    throw new ApiError('unauthorized', 'The server rejected a refreshed access_token.', 401);
  };

  return { http, apiUrl, getAccessToken, refreshTokens, close: () => abortController.abort() };
}
