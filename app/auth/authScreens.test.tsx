import { screen } from '@testing-library/react-native';

import { FAKE_PASSWORD } from '@/test/fakeServer/fakeAccounts';
import { buildNetworkError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { fillField, pressButton } from '@/test/formActions';
import { renderApp, renderAppAtStart } from '@/test/renderApp';

async function submitSignIn(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitSignUp(buttonName) {
  await fillField('Your name', 'Ana Ruiz');
  await fillField('E-mail', 'ana@example.com');
  await fillField('Password', 'long enough');
  await pressButton(buttonName);
}

test('field case 16: signs in with an address typed with spaces and capitals', async () => {
  const { server } = await renderAppAtStart();
  server.accounts.saveMember({ email: 'office@example.com' });
  await submitSignIn(' Office@Example.com ', FAKE_PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Projects' })).toBeVisible();
});

test('reports a wrong password and keeps the typed address', async () => {
  await renderAppAtStart();
  await submitSignIn('office@example.com', 'wrong');

  expect(await screen.findByText('The e-mail or password is wrong.')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('office@example.com');
});

test('signs in at the second attempt after a lost connection', async () => {
  const { server } = await renderAppAtStart();
  server.accounts.saveMember({ email: 'office@example.com' });
  server.handlers['POST /auth/login'] = jest
    .fn(server.handlers['POST /auth/login'])
    .mockRejectedValueOnce(buildNetworkError());
  await submitSignIn('office@example.com', FAKE_PASSWORD);
  await screen.findByText(/^No connection to the server/);
  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Projects' })).toBeVisible();
});

test('reveals the password on request', async () => {
  await renderAppAtStart();
  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('explains an expired session and fills in its address', async () => {
  const { server, syncNow } = await renderApp();
  server.accounts.expireAccessTokens();
  server.accounts.revokeRefreshTokens();
  await syncNow();

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('member1@example.com');
});

test('creates a company and shows its name', async () => {
  await renderAppAtStart();
  await pressButton('Create a company');
  await fillField('Company name', 'Ruiz Aluminio');
  await submitSignUp('Create company');

  expect(await screen.findByText('Ruiz Aluminio')).toBeVisible();
});

test('shows an expired invite at the code field', async () => {
  const { server } = await renderAppAtStart();
  server.handlers['POST /auth/signup'] = () => {
    throw new FakeApiError(400, 'invite_expired');
  };
  await pressButton('I have an invite');
  await fillField('Invite code', 'abcd 2345');
  await submitSignUp('Join company');

  expect(await screen.findByHintText(/^This code has expired/)).toHaveDisplayValue('abcd 2345');
});

test('shows a wrong reset code at the code field', async () => {
  const { server } = await renderAppAtStart();
  server.handlers['POST /auth/password-reset/confirm'] = () => {
    throw new FakeApiError(400, 'invalid_reset_code');
  };
  await fillField('E-mail', 'ana@example.com');
  await pressButton('Forgot password?');
  await pressButton('I already have a code');
  await fillField('Code from the e-mail', 'ABCD2345');
  await fillField('New password', 'long enough');
  await pressButton('Save new password');

  expect(await screen.findByHintText(/^This code is wrong/)).toHaveDisplayValue('ABCD2345');
});
