import { listPieceUnits } from '@/domain/production/pieceChecks';
import { getOpeningProgress, setPiecesChecked } from '@/services/database/repositories/production';
import { listFailedRecords } from '@/services/sync/failedRecords';
import { buildCutPiece, buildOpening } from '@/test/factories';
import { startTemporaryServer, type TemporaryServer } from '@/test/temporaryServer';
import { startDevice } from '@/test/testDevice';
import { waitUntil } from '@/test/waitUntil';

import { saveOpeningParents, signUpCompany } from './realCompany';

let server: TemporaryServer;
beforeAll(async () => void (server = await startTemporaryServer()));
afterAll(() => server.stop());

async function startTwoDevices(secondRole) {
  const company = await signUpCompany(server.apiUrl);
  const first = await startDevice(server.apiUrl, company.admin);
  const cut_pieces = [buildCutPiece({ qty: 4 })];
  const opening = buildOpening({ ...(await saveOpeningParents(first)), cut_pieces });
  await first.save('opening', opening);
  await first.sync();
  const second = await startDevice(server.apiUrl, await company.addMember(secondRole));
  const memberPath = `/members/${second.session.member.user_id}`;
  return { company, first, second, opening, memberPath };
}

test("field case 15: A receives B's earlier offline edit, uploaded after A last synced", async () => {
  const { first: deviceA, second: deviceB, opening } = await startTwoDevices('surveyor');
  deviceB.goOffline();
  await deviceB.save('opening', { ...opening, room: 'Kitchen' });
  // Moves A's cursor past the time of B's edit.
  await saveOpeningParents(deviceA);
  await deviceA.sync();
  deviceA.goOffline();

  await deviceB.goOnline();
  await deviceA.goOnline();

  expect((await deviceA.store.get('opening', opening.id)).room).toBe('Kitchen');
});

test('two devices that each check half of the pieces offline both show Cut', async () => {
  const { first, second, opening } = await startTwoDevices('workshop');
  const units = listPieceUnits(opening);
  first.goOffline();
  second.goOffline();
  await setPiecesChecked(first.store, units.slice(0, 2), true);
  await setPiecesChecked(second.store, units.slice(2), true);

  await first.goOnline();
  await second.goOnline();
  await first.sync();

  expect((await getOpeningProgress(first.store, opening.id)).stage).toBe('cut');
  expect((await getOpeningProgress(second.store, opening.id)).stage).toBe('cut');
});

test('keeps the official series on the device', async () => {
  const device = await startDevice(server.apiUrl, (await signUpCompany(server.apiUrl)).admin);
  await device.restart();
  await device.sync();
  expect(device.session.sync.connection.get()).toBe('online');
  expect(await device.store.list('series')).toHaveLength(14);
});

test('keeps as failed an offline edit by a member who was demoted meanwhile', async () => {
  const { company, second, opening, memberPath } = await startTwoDevices('surveyor');
  second.goOffline();
  await second.save('opening', { ...opening, room: 'Kitchen' });
  await company.adminHttp.patch(memberPath, { role: 'workshop' });

  await second.goOnline();
  await waitUntil(() => second.session.member.role === 'workshop');

  expect(await listFailedRecords(second.store, 10)).toMatchObject([
    { errorCode: 'forbidden', hasServerVersion: true, record: { data: { room: 'Kitchen' } } },
  ]);
});

test('signs out a removed member', async () => {
  const { company, second, memberPath } = await startTwoDevices('surveyor');
  await company.adminHttp.delete(memberPath);
  await waitUntil(() => second.manager.state.get().status === 'signed_out');
  expect(second.manager.state.get()).toMatchObject({ reason: 'expired' });
});

test('clears the device when the last admin deletes the company', async () => {
  const { first } = await startTwoDevices('surveyor');
  await first.manager.deleteAccount(true);
  expect(first.deviceServices.sqlDatabases.listNames()).toEqual([]);
});
