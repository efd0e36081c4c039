import type { ApiClient } from '@/services/api/apiClient';

import { getBackoffDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open and calls `onChange` for each signal. The server also signals once after
 * every connection, which covers what changed meanwhile. Returns the function that disconnects.
 */
export function connectLiveUpdates(api: ApiClient, onChange: () => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isDisconnected = false;

  function scheduleReconnect(): void {
    if (isDisconnected) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  function connect(): void {
    const accessToken = api.getAccessToken();
    socket = new WebSocket(`${api.apiUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({ access_token: accessToken }));
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) scheduleReconnect();
      else api.refreshTokens(accessToken).then(scheduleReconnect, scheduleReconnect);
    };
  }

  connect();
  return () => {
    isDisconnected = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
