import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSetting } from '@/services/database/repositories/settings';
import { buildClient } from '@/test/factories';
import { FakeApiError } from '@/test/fakeServer/fakeHttp';
import { fillField, pressButton, pressModalButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const route = ['Home', { screen: 'Settings' }];

async function saveKerf(text) {
  await screen.findByText('4 mm');
  await pressButton(/Default kerf/);
  await fillField('Default kerf', text);
  await pressButton('Save');
}

async function confirmDeletion(buttonName) {
  await pressButton(buttonName);
  await screen.findByText('This cannot be undone.');
  pressModalButton('Delete');
}

test('rounds a fractional default kerf up', async () => {
  const { store } = await renderApp({ route });
  await saveKerf('2,2');

  expect(await screen.findByText('3 mm')).toBeVisible();
  expect(await getSetting(store, 'default_kerf_mm')).toBe(3);
});

test('gives the range for a kerf of 11', async () => {
  await renderApp({ route });
  await saveKerf('11');

  expect(await screen.findByText('Enter 0 to 10 mm')).toBeVisible();
});

test('renames the company', async () => {
  const { store } = await renderApp({ route });
  await pressButton(/Company name/);
  await fillField('Company name', 'Southside Doors');
  await pressButton('Save');
  await screen.findAllByText('Southside Doors');

  expect(await store.list('company')).toMatchObject([{ name: 'Southside Doors' }]);
});

test("saves the company's drawing settings", async () => {
  const { store } = await renderApp({ route });
  await pressButton(/Drawings/);
  fireEvent.press(screen.getByRole('radio', { name: 'Points to the hinge' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Seen from outside' }));
  await pressButton('Save');
  await screen.findByText('Points to the hinge · Seen from outside');

  expect(await store.list('company')).toMatchObject([
    { triangle_points_to: 'hinge', default_view_side: 'external' },
  ]);
});

test("shows a surveyor the company's settings read-only", async () => {
  await renderApp({ role: 'surveyor', route });

  expect(await screen.findByText('Points to the handle · Seen from inside')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Drawings|Company name/ })).toBeNull();
});

test('warns of unsynced work that is counted after the sign-out dialog opened', async () => {
  const { deviceServices, store } = await renderApp({ route });
  act(() => deviceServices.connectivity.setOnline(false));
  await pressButton('Sign out');
  await screen.findByText('You will need a connection to sign in again.');

  await act(() => store.transaction((tx) => tx.save('client', buildClient())));

  expect(await screen.findByText(/^1 change is only on this device/)).toBeVisible();
});

test('shows a wrong current password at its field', async () => {
  const { server } = await renderApp({ route: ['ChangePassword'] });
  server.handlers['POST /account/password'] = () => {
    throw new FakeApiError(400, 'wrong_password');
  };
  await fillField('Current password', 'wrong');
  await fillField('New password', 'long enough');
  await pressButton('Save new password');

  expect(await screen.findByHintText('That is not your current password')).toHaveDisplayValue(
    'wrong',
  );
});

test("enables the last admin's deletion only once the company's name is typed", async () => {
  await renderApp({ route: ['DeleteAccount'] });
  const button = await screen.findByRole('button', { name: 'Delete account and company' });
  expect(button).toBeDisabled();

  await fillField('Type “Northside Windows” to confirm', 'northside windows');
  expect(screen.getByRole('button', { name: 'Delete account and company' })).toBeEnabled();
});

test('asks again when only the server knows that the member is the last admin', async () => {
  const { server } = await renderApp({ role: 'surveyor', route: ['DeleteAccount'] });
  await confirmDeletion('Delete my account');

  expect(await screen.findByText('This also deletes Northside Windows')).toBeVisible();
  expect(server.accounts.members.size).toBe(1);
});
