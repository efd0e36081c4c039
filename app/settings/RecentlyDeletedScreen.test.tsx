import { act, screen } from '@testing-library/react-native';

import { buildClient, buildOpening, buildProject, buildSeries } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const client = buildClient();
const project = buildProject({ client_id: client.id });
const opening = buildOpening({ project_id: project.id, room: 'Kitchen' });
const records = [
  ['client', client],
  ['project', project],
  ['opening', opening],
];
const route = ['RecentlyDeleted'];

test('restores an opening, and names who deleted it', async () => {
  const { store } = await renderApp({ records, route });
  await act(() => store.transaction((tx) => tx.remove('opening', opening.id)));
  await screen.findByText('Deleted today by Olivia Hart');
  await pressButton('Restore W1 · Kitchen');

  expect(await screen.findByText('Nothing has been deleted')).toBeVisible();
  expect(await store.get('opening', opening.id)).toEqual(opening);
});

test('lists an opening of a deleted project only once the project is restored', async () => {
  const { store } = await renderApp({ records, route });
  await act(() =>
    store.transaction((tx) => {
      tx.remove('opening', opening.id);
      tx.remove('project', project.id);
    }),
  );
  await screen.findByText('Ground floor');
  expect(screen.queryByText('W1 · Kitchen')).toBeNull();

  await pressButton('Restore Ground floor');
  expect(await screen.findByText('W1 · Kitchen')).toBeVisible();
});

test('restores a company series', async () => {
  const series = buildSeries();
  const { store } = await renderApp({ records: [['series', series]], route });
  await act(() => store.transaction((tx) => tx.remove('series', series.id)));
  await pressButton('Restore Workshop 50');

  expect(await screen.findByText('Nothing has been deleted')).toBeVisible();
  expect(await store.get('series', series.id)).toEqual(series);
});

test('offers the workshop role no Restore', async () => {
  const { server, syncNow } = await renderApp({ role: 'workshop', records, route });
  server.records.saveEntity('project', project, { deleted_at: new Date().toISOString() });
  await syncNow();

  expect(await screen.findByText('Deleted today by a former member')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Restore/ })).toBeNull();
});
