import { buildClient } from '@/test/factories';
import { buildNetworkError } from '@/test/fakeServer/fakeHttp';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';
import { waitUntil } from '@/test/waitUntil';

const client = buildClient();

async function waitForClient(device) {
  await waitUntil(() => device.store.get('client', client.id));
  return device.store.get('client', client.id);
}

test('pushes after an edit', async () => {
  const { device, listPushes } = await startSyncedDevice();
  await device.save('client', client);
  await waitUntil(() => listPushes().length > 0);
  expect(listPushes()).toMatchObject([[{ id: client.id }]]);
});

test('pulls on a WebSocket signal', async () => {
  const { server, device } = await startSyncedDevice();
  server.records.saveEntity('client', client);
  expect(await waitForClient(device)).toEqual(client);
});

test('closes the socket in the background and pulls on foreground', async () => {
  const { server, device } = await startSyncedDevice();
  device.deviceServices.connectivity.setForeground(false);
  await device.sync();
  expect(server.sockets.size).toBe(0);

  server.records.saveEntity('client', client);
  device.deviceServices.connectivity.setForeground(true);

  expect(await waitForClient(device)).toEqual(client);
});

test('sends nothing offline and syncs on reconnect', async () => {
  const { server, device } = await startSyncedDevice();
  device.goOffline();
  server.records.saveEntity('client', client);
  await device.sync();
  expect(server.requests).toEqual([]);

  device.deviceServices.connectivity.setOnline(true);

  expect(await waitForClient(device)).toEqual(client);
});

test('keeps the socket when the device reports again that it is online', async () => {
  const { server, device } = await startSyncedDevice();
  const [socket] = server.sockets;
  device.deviceServices.connectivity.setOnline(true);
  expect(server.sockets.has(socket)).toBe(true);
});

test('recovers by itself after a failed run', async () => {
  const { server, device } = await startSyncedDevice();
  const pull = server.handlers['GET /sync/pull'];
  server.handlers['GET /sync/pull'] = () => {
    server.handlers['GET /sync/pull'] = pull;
    throw buildNetworkError();
  };
  server.records.saveEntity('client', client);
  expect(await waitForClient(device)).toEqual(client);
});

test('authenticates the socket in its first message, not in its URL', async () => {
  const { server, device } = await startSyncedDevice();
  const [socket] = server.sockets;
  expect(socket.url).toBe('wss://api.example.com/sync/live');
  expect(socket.sentMessages).toEqual([
    `{"access_token":"${device.session.api.getAccessToken()}"}`,
  ]);
});

test('reconnects with a refreshed token after close code 4401', async () => {
  const { server } = await startSyncedDevice();
  const [firstSocket] = server.sockets;

  firstSocket.close(4401);
  await waitUntil(() => [...server.sockets][0]?.sentMessages.length);

  expect([...server.sockets][0].sentMessages).not.toEqual(firstSocket.sentMessages);
});

test('signs out while a request hangs', async () => {
  const { server, device } = await startSyncedDevice();
  server.handlers['POST /sync/push'] = () => new Promise(() => {});
  await device.save('client', client);
  await waitUntil(() => server.requests.length > 0);

  await device.manager.signOut();

  expect(device.manager.state.get().status).toBe('signed_out');
});
