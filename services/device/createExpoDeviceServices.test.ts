import NetInfo from '@react-native-community/netinfo';
import { notificationAsync } from 'expo-haptics';
import { setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { createExpoDeviceServices } from './createExpoDeviceServices';

jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const { connectivity, haptics, sqlDatabases, tokenStore } = createExpoDeviceServices();

async function openDatabaseWithResult(getAllAsync) {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync })),
    finalizeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return { connection: await sqlDatabases.open('test.db'), statement };
}

test('stores tokens so that they stay readable while the screen is locked', async () => {
  await tokenStore.set('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('binds SQL parameters and returns rows as arrays', async () => {
  const { connection, statement } = await openDatabaseWithResult(async () => [['W1', 1200]]);

  expect(await connection.query('SELECT ?, 1200', ['W1'])).toEqual([['W1', 1200]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['W1']);
});

test('finalizes a SQL statement that fails', async () => {
  const { connection, statement } = await openDatabaseWithResult(() =>
    Promise.reject(new Error('Disk full')),
  );

  await expect(connection.query('SELECT 1', [])).rejects.toThrow('Disk full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reports the network state %j as isOnline = %s', (state, expected) => {
  const listener = jest.fn();
  connectivity.onOnlineChange(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('does not report a system dialog as leaving the foreground', () => {
  const listener = jest.fn();
  connectivity.onForegroundChange(listener);
  const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall[1];

  ['inactive', 'background', 'active'].forEach((state) => emitAppState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('triggers a notification haptic', () => {
  haptics.trigger('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});
