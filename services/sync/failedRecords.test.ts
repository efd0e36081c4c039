import { buildClient, buildProject } from '@/test/factories';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';

import { discardFailedRecords, listFailedRecords, retryFailedRecords } from './failedRecords';

async function startWithRejectedClient() {
  const scenario = await startSyncedDevice();
  const client = buildClient({ name: 'Mine' });
  scenario.server.records.rejections.set(client.id, 'forbidden');
  await scenario.device.save('client', client, buildClient());
  await scenario.device.sync();
  return { ...scenario, client, key: { type: 'client', id: client.id } };
}

test('keeps a rejected record with its reason, and syncs the rest', async () => {
  const { device } = await startWithRejectedClient();
  expect(await listFailedRecords(device.store, 10)).toMatchObject([
    { errorCode: 'forbidden', record: { data: { name: 'Mine' } }, hasServerVersion: false },
  ]);
  expect(await device.getBacklog()).toMatchObject({ pendingCount: 0, failedCount: 1 });
});

test('does not push a rejected record again by itself', async () => {
  const { device, listPushes } = await startWithRejectedClient();
  await device.sync();
  expect(listPushes()).toHaveLength(1);
});

test('pushes a rejected record on Retry', async () => {
  const { server, device, client, key } = await startWithRejectedClient();
  server.records.rejections.clear();
  await retryFailedRecords(device.store, [key]);
  await device.sync();
  expect(server.records.getRecord('client', client.id)?.data.name).toBe('Mine');
});

test('pushes a rejected record once it is edited', async () => {
  const { server, device, client } = await startWithRejectedClient();
  server.records.rejections.clear();
  await device.save('client', { ...client, name: 'Corrected' });
  await device.sync();
  expect(server.records.getRecord('client', client.id)?.data.name).toBe('Corrected');
});

test('erases on Discard a record that the server never had', async () => {
  const { device, client, key } = await startWithRejectedClient();
  await discardFailedRecords(device.store, [key]);
  expect(await device.store.getRecord('client', client.id)).toBeNull();
  expect((await device.getBacklog()).failedCount).toBe(0);
});

test('returns on Discard to the version pulled after the rejection', async () => {
  const { server, device, client, key } = await startWithRejectedClient();
  server.records.saveEntity('client', { ...client, name: 'Theirs' });
  await device.sync();
  expect((await device.store.get('client', client.id)).name).toBe('Mine');

  await discardFailedRecords(device.store, [key]);

  expect((await device.store.get('client', client.id)).name).toBe('Theirs');
});

test('does not discard a record that is pending again', async () => {
  const { device, client, key } = await startWithRejectedClient();
  device.goOffline();
  await device.save('client', { ...client, name: 'Corrected' });
  await discardFailedRecords(device.store, [key]);
  expect((await device.store.get('client', client.id)).name).toBe('Corrected');
});

test('retries a child by itself when its missing parent arrives', async () => {
  const { server, device } = await startSyncedDevice();
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  server.records.rejections.set(project.id, 'invalid_reference');
  await device.save('project', project);
  await device.sync();

  server.records.rejections.clear();
  server.records.saveEntity('client', client);
  await device.sync();

  expect(server.records.getRecord('project', project.id)).not.toBeNull();
});
