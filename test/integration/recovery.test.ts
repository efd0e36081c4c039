import { Client, escapeIdentifier } from 'pg';

import { dropDatabase, withDatabaseName } from '@/dev/scripts/postgres';
import { buildClient, buildOpening } from '@/test/factories';
import { startTemporaryServer, type TemporaryServer } from '@/test/temporaryServer';
import { startDevice, type TestDevice } from '@/test/testDevice';
import { waitUntil } from '@/test/waitUntil';

import { saveOpeningParents, signUpCompany } from './realCompany';

let server: TemporaryServer;
beforeAll(async () => void (server = await startTemporaryServer()));
afterAll(() => server.stop());

async function connect(databaseUrl: string): Promise<Client> {
  const client = new Client(databaseUrl);
  await client.connect();
  return client;
}

async function runSql(databaseUrl: string, sql: string) {
  const client = await connect(databaseUrl);
  return client.query(sql).finally(() => client.end());
}

/** Copies the database while the API is stopped, and returns the function that restores it. */
async function takeBackup() {
  const { databaseUrl } = server.settings;
  const name = new URL(databaseUrl).pathname.slice(1);
  const [live, backup] = [name, `${name}_backup`].map(escapeIdentifier);
  const maintenanceUrl = withDatabaseName(databaseUrl, 'postgres');
  await server.killApi();
  await runSql(maintenanceUrl, `CREATE DATABASE ${backup} TEMPLATE ${live}`);
  await server.restartApi();

  return async function restoreBackup() {
    await server.killApi();
    await dropDatabase(databaseUrl);
    await runSql(maintenanceUrl, `ALTER DATABASE ${backup} RENAME TO ${live}`);
    await runSql(databaseUrl, 'UPDATE database_epoch SET id = gen_random_uuid()');
    await server.restartApi();
  };
}

async function isSynced(device: TestDevice): Promise<boolean> {
  const { pendingCount, failedCount } = await device.getBacklog();
  return pendingCount + failedCount === 0;
}

test('a device recovers by itself when the API is killed during a push', async () => {
  const company = await signUpCompany(server.apiUrl);
  const device = await startDevice(server.apiUrl, company.admin);
  // The lock holds the push inside its transaction until the API is killed.
  const lockHolder = await connect(server.settings.databaseUrl);
  await lockHolder.query('BEGIN; LOCK TABLE clients IN SHARE MODE');
  await device.save('client', ...Array.from({ length: 600 }, () => buildClient()));
  const waitingLocks =
    "SELECT 1 FROM pg_locks WHERE relation = 'clients'::regclass AND NOT granted";
  await waitUntil(async () => (await lockHolder.query(waitingLocks)).rowCount);

  await server.killApi();
  await lockHolder.end();
  await waitUntil(() => device.session.sync.connection.get() === 'unreachable');
  expect((await device.getBacklog()).pendingCount).toBe(600);
  await server.restartApi();
  await waitUntil(() => isSynced(device));

  const serverRecords = await company.listServerRecords();
  expect(serverRecords.filter(({ type }) => type === 'client')).toHaveLength(600);
});

test('devices push again what a restored backup lacks, even a child before its parent', async () => {
  const company = await signUpCompany(server.apiUrl);
  const office = await startDevice(server.apiUrl, company.admin);
  const site = await startDevice(server.apiUrl, await company.addMember('surveyor'));
  const restoreBackup = await takeBackup();
  const opening = buildOpening(await saveOpeningParents(office));
  await office.sync();
  await site.save('opening', opening);
  await site.sync();
  office.goOffline();

  await restoreBackup();
  await site.sync();
  expect((await site.getBacklog()).failedCount).toBe(1);
  await office.goOnline();
  await waitUntil(() => isSynced(site));
  await office.sync();

  expect(await office.store.get('opening', opening.id)).toEqual(opening);
  expect(await site.store.get('project', opening.project_id)).not.toBeNull();
});
