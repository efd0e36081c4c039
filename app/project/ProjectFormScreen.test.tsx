import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildClient, buildProject, buildVariant } from '@/test/factories';
import { fillField, pressButton, pressModalButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const client = buildClient({ name: 'Harbour Hotel', phone: '+44 (0)20 7946-0000' });
const project = buildProject({ client_id: client.id });
const records = [
  ['client', client],
  ['project', project],
  ['variant', buildVariant({ project_id: project.id })],
];
const newRoute = ['ProjectForm', {}];
const editRoute = ['ProjectForm', { projectId: project.id }];

async function saveForm(navigation, expectedRouteName) {
  await pressButton('Save');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(expectedRouteName));
}

test('creates a project with a new client and a white Standard variant, and opens it', async () => {
  const { store, navigation } = await renderApp({ route: newRoute });
  await fillField('Client name', ' Elm Road School ');
  await fillField('Project name', 'East wing');
  await saveForm(navigation, 'Openings');

  expect(await store.list('client')).toMatchObject([{ name: 'Elm Road School', phone: null }]);
  expect(await store.list('project')).toMatchObject([{ name: 'East wing' }]);
  expect(await store.list('variant')).toMatchObject([{ name: 'Standard', color: 'white' }]);
});

test('requires the names of the client and the project', async () => {
  await renderApp({ route: newRoute });
  await pressButton('Save');

  expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
});

test('suggests a stored client while a name is typed', async () => {
  const { store, navigation } = await renderApp({ records, route: newRoute });
  await fillField('Client name', 'harb');
  await pressButton(/Harbour Hotel/);
  await fillField('Project name', 'Annex');
  await saveForm(navigation, 'Openings');

  expect(await store.listChildren('project', client.id)).toHaveLength(2);
});

test('moves a project to a new client without renaming the previous one', async () => {
  const { store, navigation } = await renderApp({ records, route: editRoute });
  await pressButton('Change client');
  await fillField('Search clients', 'Marina');
  await pressButton('New client “Marina”');
  await saveForm(navigation, 'Projects');

  const { client_id } = await store.get('project', project.id);
  expect(await store.get('client', client_id)).toMatchObject({ name: 'Marina', phone: null });
  expect(await store.get('client', client.id)).toEqual(client);
});

test("edits the project's client", async () => {
  const { store, navigation } = await renderApp({ records, route: editRoute });
  await pressButton('Edit client');
  await fillField('Notes about the client', 'Ask at reception');
  await saveForm(navigation, 'Projects');

  expect(await store.list('client')).toEqual([{ ...client, notes: 'Ask at reception' }]);
});

test("dials the client's number without its punctuation", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ records, route: editRoute });
  await pressButton('Call Harbour Hotel');

  expect(openUrl).toHaveBeenCalledWith('tel:+442079460000');
});

test('asks before discarding changes', async () => {
  await renderApp({ route: newRoute });
  await fillField('Project name', 'Annex');
  await pressButton('Close');
  await screen.findByText('Discard your changes?');
  pressModalButton('Keep editing');

  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Annex');
});

test('keeps the typed text when a pull changes and deletes the project', async () => {
  const { server, syncNow } = await renderApp({ records, route: editRoute });
  await fillField('Project name', 'Typed here');
  const deleted_at = new Date().toISOString();
  server.records.saveEntity('project', { ...project, name: 'Typed elsewhere' }, { deleted_at });
  await syncNow();

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Typed here');
});

test('shows "Not allowed" when the role changed while the form was open', async () => {
  const { server, syncNow, getSession } = await renderApp({ records, route: editRoute });
  await fillField('Project name', 'Annex');
  server.accounts.saveMember({ user_id: getSession().member.user_id, role: 'workshop' });
  await syncNow();
  await pressButton('Save');

  expect(await screen.findByText('Not allowed')).toBeVisible();
});
