import { logIn } from '@/services/api/authApi';
import { getMediaPath } from '@/services/media/mediaFiles';
import { buildClient } from '@/test/factories';
import { createFakeDeviceServices } from '@/test/fakeDeviceServices';
import { buildJpegBytes } from '@/test/fakeFileStore';
import { FAKE_PASSWORD } from '@/test/fakeServer/fakeAccounts';
import { buildTimeoutError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { FAKE_API_URL, startFakeServer } from '@/test/fakeServer/fakeServer';
import { startDevice } from '@/test/testDevice';
import { waitUntil } from '@/test/waitUntil';

import { createSessionManager } from './sessionManager';

async function startSignedInDevice() {
  const server = startFakeServer();
  const credentials = server.accounts.saveMember({ email: 'olivia@example.com' });
  const device = await startDevice(FAKE_API_URL, credentials);
  const signInAs = async (email) => {
    const request = { email, password: FAKE_PASSWORD };
    await device.manager.signIn(await logIn(device.manager.anonymousHttp, request));
  };
  return { server, device, signInAs, userId: credentials.member.user_id };
}

test('starts signed out on a fresh install', async () => {
  const manager = createSessionManager(createFakeDeviceServices(), FAKE_API_URL);
  await manager.restoreSession();
  expect(manager.state.get()).toEqual({ status: 'signed_out', reason: null, email: null });
});

test('opens and saves offline with an expired token, and syncs on reconnect', async () => {
  const { server, device } = await startSignedInDevice();
  const client = buildClient();
  device.goOffline();
  server.accounts.expireAccessTokens();

  await device.restart();
  await device.save('client', client);
  await device.goOnline();

  expect(server.records.getRecord('client', client.id)?.data.name).toBe('Harbour Hotel');
});

test('keeps the queue through a forced sign-in', async () => {
  const { server, device, signInAs } = await startSignedInDevice();
  const client = buildClient();
  server.accounts.expireAccessTokens();
  server.accounts.revokeRefreshTokens();

  await device.save('client', client);
  await waitUntil(() => device.manager.state.get().status === 'signed_out');
  expect(device.manager.state.get()).toMatchObject({
    reason: 'expired',
    email: 'olivia@example.com',
  });

  await signInAs('olivia@example.com');
  await device.sync();
  expect(server.records.getRecord('client', client.id)).not.toBeNull();
});

test("neither shows nor uploads one user's unsynced work for the next user", async () => {
  const { server, device, signInAs } = await startSignedInDevice();
  server.accounts.saveMember({ email: 'sam@example.com' });
  const client = buildClient();
  device.goOffline();
  await device.save('client', client);
  await device.manager.signOut();

  await signInAs('sam@example.com');
  await device.goOnline();

  expect(await device.store.list('client')).toEqual([]);
  expect(server.records.getRecord('client', client.id)).toBeNull();
});

test('keeps unsynced work after sign-out for the next sign-in', async () => {
  const { server, device, signInAs } = await startSignedInDevice();
  const client = buildClient();
  device.goOffline();
  await device.save('client', client);
  await device.manager.signOut();

  await signInAs('olivia@example.com');
  await device.goOnline();

  expect(server.records.getRecord('client', client.id)).not.toBeNull();
});

test('stays signed out after a restart', async () => {
  const { device } = await startSignedInDevice();
  await device.manager.signOut();
  await device.restart();
  expect(device.manager.state.get().status).toBe('signed_out');
});

test('adopts a pulled role, also after an offline restart', async () => {
  const { server, device, userId } = await startSignedInDevice();
  server.accounts.saveMember({ user_id: userId, role: 'workshop' });
  await waitUntil(() => device.session.member.role === 'workshop');

  device.goOffline();
  await device.restart();

  await expect(device.save('client', buildClient())).rejects.toThrow('Role workshop may not write');
});

test('clears the database, media and tokens when the account is deleted', async () => {
  const { device, userId } = await startSignedInDevice();
  const { fileStore, sqlDatabases, tokenStore } = device.deviceServices;
  await fileStore.write(getMediaPath(userId, { id: 'a', kind: 'photo' }), buildJpegBytes('a'));

  await device.manager.deleteAccount(true);

  expect(device.manager.state.get()).toMatchObject({ reason: 'account_deleted' });
  expect(sqlDatabases.listNames()).toEqual([]);
  expect(fileStore.files.size).toBe(0);
  expect(await tokenStore.get('credentials')).toBeNull();
});

test('clears the device even if the revocation is noticed before the deletion response', async () => {
  const { server, device, userId } = await startSignedInDevice();
  server.handlers['DELETE /account'] = async () => {
    server.accounts.members.delete(userId);
    await device.sync();
    return { status: 204 };
  };

  await device.manager.deleteAccount(true);

  expect(device.deviceServices.sqlDatabases.listNames()).toEqual([]);
});

test('keeps everything when the server refuses the deletion', async () => {
  const { server, device } = await startSignedInDevice();
  await device.save('client', buildClient());
  server.handlers['DELETE /account'] = () => {
    throw new FakeApiError(409, 'confirmation_required');
  };

  await expect(device.manager.deleteAccount(false)).rejects.toMatchObject({
    code: 'confirmation_required',
  });
  expect(await device.store.list('client')).toHaveLength(1);
});

test('clears the device when the response to the deletion is lost', async () => {
  const { server, device, userId } = await startSignedInDevice();
  server.handlers['DELETE /account'] = () => {
    server.accounts.members.delete(userId);
    throw buildTimeoutError();
  };
  await expect(device.manager.deleteAccount(true)).rejects.toMatchObject({ code: 'timeout' });

  await device.sync();

  await waitUntil(() => device.deviceServices.sqlDatabases.listNames().length === 0);
  expect(device.manager.state.get()).toMatchObject({ reason: 'account_deleted' });
});

test('keeps the database at a later expiry if the deletion never reached the server', async () => {
  const { server, device } = await startSignedInDevice();
  server.handlers['DELETE /account'] = () => {
    throw buildTimeoutError();
  };
  await expect(device.manager.deleteAccount(true)).rejects.toMatchObject({ code: 'timeout' });
  await device.sync();

  server.accounts.expireAccessTokens();
  server.accounts.revokeRefreshTokens();
  await device.sync();

  await waitUntil(() => device.manager.state.get().status === 'signed_out');
  expect(device.manager.state.get()).toMatchObject({ reason: 'expired' });
  expect(device.deviceServices.sqlDatabases.listNames()).toHaveLength(1);
});
