import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNetworkError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { pressButton, pressModalButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const invite = {
  code: 'ABCD2345',
  role: 'workshop',
  email: null,
  created_at: '2027-01-04T12:00:00.000Z',
  expires_at: '2027-01-11T12:00:00.000Z',
};

async function renderTeam({ role = 'admin', listInvites = () => ({ data: [invite] }) } = {}) {
  const app = await renderApp({ role });
  app.server.accounts.saveMember({ role: 'surveyor', display_name: 'Sofia Ricci' });
  app.server.handlers['GET /invites'] = listInvites;
  await app.syncNow();
  await act(async () => app.navigation.navigate('Home', { screen: 'Team' }));
  return app;
}

test('shows a surveyor the members, and no admin action', async () => {
  await renderTeam({ role: 'surveyor' });

  expect(await screen.findByText('Sofia Ricci')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Invite|Sofia Ricci/ })).toBeNull();
});

test('lists the members without a connection', async () => {
  await renderTeam({ listInvites: () => Promise.reject(buildNetworkError()) });

  expect(await screen.findByText(/^No connection to the server/)).toBeVisible();
  expect(screen.getByText('Sofia Ricci')).toBeVisible();
});

test('shares an invite code with instructions', async () => {
  const { deviceServices } = await renderTeam();
  await pressButton(/ABCD2345/);
  await pressButton('Share code');

  await waitFor(() => expect(deviceServices.documentOutput.outputs).toHaveLength(1));
  expect(deviceServices.documentOutput.outputs[0].content).toContain(
    'tap “I have an invite” and enter ABCD2345',
  );
});

test('does not let the last admin give up the role', async () => {
  await renderTeam();
  await pressButton(/^Olivia Hart \(you\)/);

  expect(screen.getByText(/^A company needs an admin/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Surveyor' })).toBeDisabled();
});

test('shows "Not allowed" after a 403, and keeps the role', async () => {
  const { server } = await renderTeam();
  server.handlers['PATCH /members/{id}'] = () => {
    throw new FakeApiError(403, 'forbidden');
  };
  await pressButton(/^Sofia Ricci/);
  fireEvent.press(screen.getByRole('radio', { name: 'Workshop' }));
  await pressButton('Change role');
  await screen.findByText('Not allowed');
  pressModalButton('Close');

  expect(await screen.findByRole('button', { name: /^Sofia Ricci, Surveyor/ })).toBeVisible();
});
