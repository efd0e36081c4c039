import { buildClient, buildOpening, buildProject, buildVariant } from '@/test/factories';
import { buildNetworkError, buildTimeoutError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';

const PUSH = 'POST /sync/push';

function buildClients(count, overrides = {}) {
  return Array.from({ length: count }, () => buildClient(overrides));
}

test('pushes parents before children, whatever the order of the edits', async () => {
  const { device, listPushes } = await startSyncedDevice();
  device.goOffline();
  await device.save('opening', buildOpening());
  await device.save('variant', buildVariant());
  await device.save('project', buildProject());
  await device.save('client', buildClient());

  await device.goOnline();

  expect(listPushes().map((records) => records.map(({ type }) => type))).toEqual([
    ['client', 'project', 'variant', 'opening'],
  ]);
});

test('sends at most 500 records in a push', async () => {
  const { device, listPushes } = await startSyncedDevice();
  await device.save('client', ...buildClients(501));
  await device.sync();
  expect(listPushes().map((records) => records.length)).toEqual([500, 1]);
});

test('sends at most 10 MB in a push', async () => {
  const { device, listPushes } = await startSyncedDevice();
  await device.save('client', ...buildClients(3, { notes: 'x'.repeat(4_000_000) }));
  await device.sync();
  expect(listPushes().map((records) => records.length)).toEqual([2, 1]);
});

test('allows a push 15 s, and a lone large record longer', async () => {
  const { server, device } = await startSyncedDevice();
  await device.save('client', buildClient());
  await device.sync();
  await device.save('client', buildClient({ notes: 'x'.repeat(595_000) }));
  await device.sync();

  const pushes = server.requests.filter(({ route }) => route === PUSH);
  expect(pushes.map(({ timeoutMs }) => timeoutMs)).toEqual([15_000, 60_000]);
});

test('halves the batch after each timeout', async () => {
  const { server, device, listPushes } = await startSyncedDevice();
  const push = server.handlers[PUSH];
  server.handlers[PUSH] = (request) =>
    request.body.records.length > 2 ? Promise.reject(buildTimeoutError()) : push(request);

  await device.save('client', ...buildClients(8));
  await device.sync();
  await device.sync();

  expect(listPushes().map((records) => records.length)).toEqual([8, 4, 2, 2, 2, 2]);
});

test('fails only the record that makes a proxy refuse the body', async () => {
  const { server, device } = await startSyncedDevice();
  const largeClient = buildClient();
  const push = server.handlers[PUSH];
  server.handlers[PUSH] = (request) =>
    request.body.records.some(({ id }) => id === largeClient.id)
      ? Promise.reject(new FakeApiError(413, 'payload_too_large'))
      : push(request);

  await device.save('client', ...buildClients(2), largeClient, ...buildClients(2));
  await device.sync();

  expect(await device.getBacklog()).toMatchObject({ pendingCount: 0, failedCount: 1 });
});

test('keeps the queue while the server is unreachable', async () => {
  const { server, device } = await startSyncedDevice();
  server.handlers[PUSH] = () => Promise.reject(buildNetworkError());
  await device.save('client', buildClient());
  await device.sync();

  expect(await device.getBacklog()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  expect(device.session.sync.connection.get()).toBe('unreachable');
});

test('pushes again an edit made while its previous version was in flight', async () => {
  const { server, device } = await startSyncedDevice();
  const client = buildClient({ name: 'First' });
  const push = server.handlers[PUSH];
  server.handlers[PUSH] = async (request) => {
    server.handlers[PUSH] = push;
    await device.save('client', { ...client, name: 'Second' });
    return push(request);
  };

  await device.save('client', client);
  await device.sync();

  expect(server.records.getRecord('client', client.id).data.name).toBe('Second');
  expect((await device.store.get('client', client.id)).name).toBe('Second');
});

test('settles a push whose response was lost without a notice', async () => {
  const { server, device } = await startSyncedDevice();
  const push = server.handlers[PUSH];
  server.handlers[PUSH] = async (request) => {
    server.handlers[PUSH] = push;
    await push(request);
    throw buildNetworkError();
  };

  await device.save('client', buildClient());
  await device.sync();

  expect(await device.getBacklog()).toMatchObject({ pendingCount: 0, noticeCount: 0 });
});

test('still pulls when the server fails a push', async () => {
  const { server, device } = await startSyncedDevice();
  server.handlers[PUSH] = () => Promise.reject(new FakeApiError(500, 'internal_error'));
  const project = buildProject();
  await device.save('client', buildClient());
  server.records.saveEntity('project', project);

  await device.sync();

  expect(await device.store.get('project', project.id)).toEqual(project);
});
