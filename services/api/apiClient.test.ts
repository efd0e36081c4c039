import { buildNetworkError, buildTimeoutError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { FAKE_API_URL, startFakeServer } from '@/test/fakeServer/fakeServer';

import { createApiClient } from './apiClient';

function createClient() {
  const server = startFakeServer();
  let credentials = server.accounts.saveMember();
  const onExpired = jest.fn();
  const api = createApiClient({
    apiUrl: FAKE_API_URL,
    getCredentials: () => credentials,
    onRefreshed: async (next) => void (credentials = next),
    onExpired,
  });
  const countRefreshes = () =>
    server.requests.filter(({ route }) => route === 'POST /auth/refresh').length;
  const failWith = (error) => (server.handlers['GET /sync/pull'] = () => Promise.reject(error));
  return {
    server,
    api,
    onExpired,
    countRefreshes,
    failWith,
    pull: () => api.http.get('/sync/pull'),
  };
}

test('shares one refresh between concurrent requests', async () => {
  const { server, pull, countRefreshes } = createClient();
  server.accounts.expireAccessTokens();
  const responses = await Promise.all([pull(), pull(), pull()]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(countRefreshes()).toBe(1);
});

test('reports expiry when the refreshed token is rejected too', async () => {
  const { pull, failWith, onExpired, countRefreshes } = createClient();
  failWith(new FakeApiError(401, 'unauthorized'));
  await expect(pull()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(countRefreshes()).toBe(1);
  expect(onExpired).toHaveBeenCalledTimes(1);
});

test('keeps the session when the refresh gets no response', async () => {
  const { server, pull, onExpired } = createClient();
  server.accounts.expireAccessTokens();
  server.handlers['POST /auth/refresh'] = () => Promise.reject(buildNetworkError());
  await expect(pull()).rejects.toMatchObject({ code: 'network' });
  expect(onExpired).not.toHaveBeenCalled();
});

test("rejects with the server's code and does not refresh after a 403", async () => {
  const { pull, failWith, countRefreshes } = createClient();
  failWith(new FakeApiError(403, 'forbidden'));
  await expect(pull()).rejects.toMatchObject({ code: 'forbidden', status: 403 });
  expect(countRefreshes()).toBe(0);
});

test('tells a timeout from a network error', async () => {
  const { pull, failWith } = createClient();
  failWith(buildTimeoutError());
  await expect(pull()).rejects.toMatchObject({ code: 'timeout', status: null });
});

test("gives a proxy's error page a code", async () => {
  const { server, pull } = createClient();
  server.handlers['GET /sync/pull'] = () => ({ status: 502, data: '<html>Bad Gateway</html>' });
  await expect(pull()).rejects.toMatchObject({ code: 'service_unavailable', status: 502 });
});

test("aborts a request through the caller's signal", async () => {
  const { server, api } = createClient();
  const controller = new AbortController();
  server.handlers['GET /sync/pull'] = () => new Promise(() => controller.abort());
  await expect(api.http.get('/sync/pull', { signal: controller.signal })).rejects.toMatchObject({
    code: 'network',
  });
});
