import axios from 'axios';

import { listOfficialSeries } from '@/test/officialSeries';
import type { RecordOf, Schemas, SyncRecord } from '@/types/records';

import { createFakeAccounts } from './fakeAccounts';
import { createFakeAdapter, FakeApiError, type FakeRequest, type Handler } from './fakeHttp';
import { createFakeMedia } from './fakeMedia';
import { createFakeRecords } from './fakeRecords';
import { installFakeWebSocket } from './fakeWebSocket';

export const FAKE_API_URL = 'https://api.example.com';

const cleanups: (() => void)[] = [];
afterAll(() => cleanups.forEach((cleanUp) => cleanUp()));

function listOfficialRecords(): RecordOf<'series'>[] {
  const envelope = { updated_at: '2027-01-01T00:00:00.000Z', updated_by: null, deleted_at: null };
  return listOfficialSeries().map(({ id, ...data }) => ({ type: 'series', id, ...envelope, data }));
}

/** Finds the handler of "GET /media/abc" under that route or under "GET /media/{key}". */
function findHandler(handlers: Record<string, Handler>, route: string): Handler | undefined {
  const template = Object.keys(handlers).find((candidate) =>
    new RegExp(`^${candidate.replace(/{\w+}/g, '[^/]+')}$`).test(route),
  );
  return template === undefined ? undefined : handlers[template];
}

/**
 * Starts an in-memory server for one company. Every axios client and WebSocket created afterwards
 * talks to it. Add or replace an entry of `handlers` for another endpoint or a fault.
 */
export function startFakeServer() {
  const sockets = installFakeWebSocket();
  const records = createFakeRecords(() => sockets.forEach((socket) => socket.onmessage?.()));
  const accounts = createFakeAccounts(records);
  const media = createFakeMedia(records);
  const catalog = { records: listOfficialRecords(), etag: '"1"' };
  const requests: FakeRequest[] = [];

  const handlers: Record<string, Handler> = {
    ...accounts.handlers,
    ...media.handlers,
    'GET /catalog/series': ({ headers }) =>
      headers['If-None-Match'] === catalog.etag
        ? { status: 304 }
        : { data: { records: catalog.records }, headers: { etag: catalog.etag } },
    'GET /sync/pull': ({ params }) => ({ data: records.pullPage(params.since) }),
    'POST /sync/push': (request) => {
      const member = accounts.authenticate(request);
      const pushed = (request.body as { records: SyncRecord[] }).records;
      const results = pushed.map((record) => records.pushRecord(record, member));
      return { data: { results } satisfies Schemas['PushResponse'] };
    },
  };

  axios.defaults.adapter = createFakeAdapter(async (request) => {
    requests.push(request);
    if (!request.route.startsWith('POST /auth/')) accounts.authenticate(request);
    const handler = findHandler(handlers, request.route);
    if (!handler) throw new FakeApiError(404, 'not_found');
    return handler(request);
  });

  cleanups.push(media.deleteFiles);
  return { records, accounts, catalog, handlers, requests, sockets };
}
