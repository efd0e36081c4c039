import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildClient, buildProject } from '@/test/factories';
import { FAKE_PASSWORD } from '@/test/fakeServer/fakeAccounts';
import { buildNetworkError } from '@/test/fakeServer/fakeHttp';
import { fillField, pressButton } from '@/test/formActions';
import { renderApp, renderAppAtStart } from '@/test/renderApp';

const hotel = buildClient({ name: 'Harbour Hotel' });
const records = [
  ['client', hotel],
  ['project', buildProject({ client_id: hotel.id, name: 'Baño' })],
  ['project', buildProject({ client_id: hotel.id, name: 'Roof terrace' })],
];

test('groups projects under their client', async () => {
  await renderApp({ records });

  expect(await screen.findByRole('heading', { name: 'Harbour Hotel' })).toBeVisible();
  expect(screen.getByText('2 projects')).toBeVisible();
});

test('field case 16: searching "bano" finds only "Baño"', async () => {
  await renderApp({ records });
  await fillField('Search projects', 'bano');

  expect(await screen.findByText('1 project')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Baño/ })).toBeVisible();
});

test('offers to clear a status filter that matches nothing', async () => {
  await renderApp({ records });
  fireEvent.press(await screen.findByRole('radio', { name: 'Done' }));
  await pressButton('Show all projects');

  expect(await screen.findByText('2 projects')).toBeVisible();
});

test('loads the next page at the end of the list', async () => {
  const projects = Array.from({ length: 45 }, () => buildProject({ client_id: hotel.id }));
  await renderApp({ records: [['client', hotel], ...projects.map((item) => ['project', item])] });
  await screen.findByRole('heading', { name: 'Harbour Hotel' });
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('45 projects')).toBeVisible();
});

test('offers the workshop role no way to create a project', async () => {
  await renderApp({ role: 'workshop' });

  expect(await screen.findByText('No projects yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /New project|Create a project/ })).toBeNull();
});

test('shows no empty state before the first pull has succeeded', async () => {
  const { server } = await renderAppAtStart();
  server.accounts.saveMember({ email: 'office@example.com' });
  server.handlers['GET /sync/pull'] = () => Promise.reject(buildNetworkError());
  await fillField('E-mail', 'office@example.com');
  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');

  await waitFor(() => expect(screen.getByRole('progressbar')).toBeVisible());
  expect(screen.queryByText(/^No projects yet/)).toBeNull();
});
