import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import type { MainRoutes } from '@/app/navigation/routes';
import { useAuth } from '@/contexts/AuthContext';
import type { SeedRecord } from '@/dev/demo/seedingApi';
import { saveCredentials } from '@/services/session/storedCredentials';
import type { Role } from '@/types/records';

import { createFakeDeviceServices } from './fakeDeviceServices';
import { FAKE_API_URL, startFakeServer } from './fakeServer/fakeServer';

/** Renders the whole app on a fake device and the fake server, signed out unless given a role. */
export async function renderAppAtStart(role?: Role, records: SeedRecord[] = []) {
  const server = startFakeServer();
  const deviceServices = createFakeDeviceServices();
  const navigation = createNavigationContainerRef<MainRoutes>();
  const onAuthChange = jest.fn();

  for (const [type, entity] of records) server.records.saveEntity(type, entity);
  if (role) await saveCredentials(deviceServices.tokenStore, server.accounts.saveMember({ role }));

  function AuthObserver() {
    onAuthChange(useAuth().state);
    return null;
  }

  render(
    <AppProviders deviceServices={deviceServices} apiUrl={FAKE_API_URL}>
      <AuthObserver />
      <NavigationContainer ref={navigation}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return {
    server,
    deviceServices,
    navigation,
    getSession: () => onAuthChange.mock.lastCall[0].session,
  };
}

type Options = {
  role?: Role;
  /** On the server before the app starts, and on the device by the time `route` opens. */
  records?: SeedRecord[];
  /** The arguments of navigate(). A tab is ['Project', { projectId, screen: 'BarPlan' }]. */
  route?: [keyof MainRoutes, object?];
};

/** Renders the app signed in and synced. */
export async function renderApp({ role = 'admin', records, route }: Options = {}) {
  const app = await renderAppAtStart(role, records);
  const { store, sync } = app.getSession();
  const syncNow = () => act(() => sync.syncNow());
  await syncNow();
  if (route) await act(async () => app.navigation.navigate(...route));
  return { ...app, store, syncNow };
}
