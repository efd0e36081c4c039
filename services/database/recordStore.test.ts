import { getSyncBacklog } from '@/services/sync/syncBacklog';
import { createTestStore, TEST_USER_ID } from '@/test/createTestStore';
import { buildClient, buildOpening, buildProject } from '@/test/factories';
import { createFakeSqlDatabases } from '@/test/fakeSqlDatabases';

import { openDatabase } from './database';
import { createRecordStore } from './recordStore';
import { listDeletedRecords } from './repositories/deletedRecords';
import { RecordTooLargeError, WriteForbiddenError } from './storeErrors';

const getAuthor = () => ({ user_id: TEST_USER_ID, role: 'admin' });

afterEach(() => jest.restoreAllMocks());

test('stores neither record nor queue row when the transaction fails', async () => {
  const store = await createTestStore();
  const transaction = store.transaction(async (tx) => {
    tx.save('client', buildClient());
    expect(await tx.list('client')).toHaveLength(1);
    throw new Error('failed');
  });
  await expect(transaction).rejects.toThrow('failed');
  expect(await store.list('client')).toEqual([]);
  expect((await getSyncBacklog(store)).pendingCount).toBe(0);
});

test('queues a record once, however often it is edited', async () => {
  const store = await createTestStore();
  const client = buildClient();
  await store.transaction((tx) => tx.save('client', client));
  await store.transaction((tx) => tx.save('client', { ...client, name: 'Renamed' }));
  expect((await getSyncBacklog(store)).pendingByType).toEqual([{ type: 'client', count: 1 }]);
});

test.each(['"Baño" \\ 🪟', 'line\nbreak', '\u0000', '\ud83e', '007', 'null'])(
  'stores the text %j unchanged',
  async (notes) => {
    const store = await createTestStore();
    const client = buildClient({ notes });
    await store.transaction((tx) => tx.save('client', client));
    expect(await store.get('client', client.id)).toEqual(client);
  },
);

test('advances updated_at by 1 ms when the clock has gone back', async () => {
  const store = await createTestStore();
  const client = buildClient();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-04T10:00:00Z'));
  await store.transaction((tx) => tx.save('client', client));

  now.mockReturnValue(Date.parse('2027-01-04T09:00:00Z'));
  await store.transaction((tx) => tx.save('client', { ...client, name: 'Renamed' }));

  expect((await store.getRecord('client', client.id)).updated_at).toBe('2027-01-04T10:00:00.001Z');
});

test('ignores a save that changes nothing', async () => {
  const store = await createTestStore();
  const client = buildClient();
  await store.transaction((tx) => tx.save('client', client));
  const before = await store.getRecord('client', client.id);
  await store.transaction((tx) => tx.save('client', { ...client }));
  expect(await store.getRecord('client', client.id)).toEqual(before);
});

test('hides a removed record, and restores it with its data', async () => {
  const store = await createTestStore();
  const project = buildProject();
  await store.transaction((tx) => {
    tx.save('project', project);
    tx.remove('project', project.id);
  });
  expect(await store.listChildren('project', project.client_id)).toEqual([]);
  expect(await listDeletedRecords(store, 'project')).toMatchObject([{ id: project.id }]);

  await store.transaction((tx) => tx.restore('project', project.id));
  expect(await store.get('project', project.id)).toEqual(project);
});

test('refuses a measurement from a workshop member', async () => {
  const store = await createTestStore('workshop');
  await expect(store.transaction((tx) => tx.save('opening', buildOpening()))).rejects.toThrow(
    WriteForbiddenError,
  );
});

test('refuses a record whose UTF-8 encoding exceeds a push', async () => {
  const store = await createTestStore();
  const client = buildClient({ notes: 'ñ'.repeat(5_000_000) });
  await expect(store.transaction((tx) => tx.save('client', client))).rejects.toThrow(
    RecordTooLargeError,
  );
});

test('writes more rows than one statement can bind', async () => {
  const store = await createTestStore();
  const clients = Array.from({ length: 5000 }, () => buildClient());
  await store.transaction((tx) => clients.forEach((client) => tx.save('client', client)));
  expect(await store.list('client')).toHaveLength(5000);
});

test('does not show a concurrent read an uncommitted write', async () => {
  const store = await createTestStore();
  let concurrentRead;
  const transaction = store.transaction(async (tx) => {
    tx.save('client', buildClient());
    await tx.list('client');
    concurrentRead = store.list('client');
    await tx.list('client');
    throw new Error('failed');
  });
  await expect(transaction).rejects.toThrow('failed');
  expect(await concurrentRead).toEqual([]);
});

test('keeps its data when it is opened again', async () => {
  const databases = createFakeSqlDatabases();
  const openStore = async () =>
    createRecordStore(await openDatabase(await databases.open('test')), getAuthor);
  const client = buildClient();
  await (await openStore()).transaction((tx) => tx.save('client', client));
  expect(await (await openStore()).list('client')).toEqual([client]);
});
