import { act, screen } from '@testing-library/react-native';

import { ProfileCard } from '@/components/settings/ProfileCard';
import { buildClient, buildProject } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

jest.mock('@/components/settings/ProfileCard');

test('keeps the session and unsynced work after a render error', async () => {
  const { store, deviceServices, navigation } = await renderApp();
  await act(async () => deviceServices.connectivity.setOnline(false));
  const client = buildClient();
  await act(() =>
    store.transaction(async (tx) => {
      await tx.save('client', client);
      await tx.save('project', buildProject({ client_id: client.id, name: 'Loft' }));
    }),
  );
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ProfileCard.mockImplementation(() => {
    throw new Error('ProfileCard failed to render');
  });
  await act(async () => navigation.navigate('Home', { screen: 'Settings' }));
  expect(screen.getByText('Your saved work is safe on this device.')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Loft')).toBeOnTheScreen();
  expect(await screen.findByText('Offline · 2')).toBeOnTheScreen();
});
