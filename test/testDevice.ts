import type { Credentials } from '@/services/api/apiClient';
import type { Session } from '@/services/session/openSession';
import { createSessionManager, type SessionManager } from '@/services/session/sessionManager';
import { getSyncBacklog } from '@/services/sync/syncBacklog';
import type { Entity, RecordType } from '@/types/records';

import { createFakeDeviceServices } from './fakeDeviceServices';

const managers: SessionManager[] = [];
afterEach(() => Promise.all(managers.splice(0).map((manager) => manager.closeSession())));

/** Signs in on a new device that runs the real session and sync engine, and waits for its sync. */
export async function startDevice(apiUrl: string, credentials: Credentials) {
  const deviceServices = createFakeDeviceServices();

  function createManager(): SessionManager {
    const manager = createSessionManager(deviceServices, apiUrl);
    managers.push(manager);
    return manager;
  }

  const device = {
    deviceServices,
    manager: createManager(),
    get session(): Session {
      const state = device.manager.state.get();
      if (state.status !== 'signed_in') throw new Error(`The session status is ${state.status}.`);
      return state.session;
    },
    get store() {
      return device.session.store;
    },
    sync: () => device.session.sync.syncNow(),
    getBacklog: () => getSyncBacklog(device.store),
    save: <Type extends RecordType>(type: Type, ...entities: Entity<Type>[]) =>
      device.store.transaction((tx) => entities.forEach((entity) => tx.save(type, entity))),
    goOffline: () => deviceServices.connectivity.setOnline(false),
    async goOnline() {
      deviceServices.connectivity.setOnline(true);
      await device.sync();
    },
    /** Kills the app and starts it again on the same storage. */
    async restart() {
      await device.manager.closeSession();
      device.manager = createManager();
      await device.manager.restoreSession();
    },
  };

  await device.manager.signIn(credentials);
  await device.sync();
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof startDevice>>;
