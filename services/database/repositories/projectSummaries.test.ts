import { listPieceUnits } from '@/domain/production/pieceChecks';
import { createTestStore } from '@/test/createTestStore';
import { buildClient, buildOpening, buildProject } from '@/test/factories';

import { setPiecesChecked } from './production';
import { getProjectSummary, listProjectSummaries } from './projectSummaries';

async function createProjects(namesByClient: Record<string, string[]>) {
  const store = await createTestStore();
  await store.transaction((tx) => {
    for (const [clientName, names] of Object.entries(namesByClient)) {
      const client = buildClient({ name: clientName });
      tx.save('client', client);
      for (const name of names) tx.save('project', buildProject({ client_id: client.id, name }));
    }
  });
  async function listNames(filter = {}) {
    const page = await listProjectSummaries(store, { search: '', status: null, ...filter });
    return page.projects.map((project) => `${project.client_name}/${project.name}`);
  }
  return { store, listNames };
}

test('orders by client and name, ignoring case and accents, with numbers by value', async () => {
  const { listNames } = await createProjects({
    Zoe: ['Attic'],
    'álvaro Gil': ['Attic'],
    Álvaro: ['Flat 10', 'flat 2'],
  });
  expect(await listNames()).toEqual([
    'Álvaro/flat 2',
    'Álvaro/Flat 10',
    'álvaro Gil/Attic',
    'Zoe/Attic',
  ]);
});

test('field case 16: the search "bano" finds "Baño"', async () => {
  const { listNames } = await createProjects({ Gil: ['Baño', 'Cocina'] });
  expect(await listNames({ search: 'bano' })).toEqual(['Gil/Baño']);
});

test('matches words across client, name and address, in any order', async () => {
  const { listNames } = await createProjects({ Gil: ['Attic', 'Cellar'], Zoe: ['Attic'] });
  expect(await listNames({ search: ' quay ATTIC gil ' })).toEqual(['Gil/Attic']);
});

test('treats SQL wildcards as text', async () => {
  const { listNames } = await createProjects({ Gil: ['100% glass', 'Attic'] });
  expect(await listNames({ search: '%' })).toEqual(['Gil/100% glass']);
});

test('pages through every project once', async () => {
  const { store } = await createProjects({ Gil: Array(45).fill('Flat') });
  const filter = { search: '', status: null };
  const first = await listProjectSummaries(store, filter);
  const second = await listProjectSummaries(store, filter, first.nextCursor);
  expect([first.projects.length, second.projects.length, second.nextCursor]).toEqual([40, 5, null]);
  expect(new Set([...first.projects, ...second.projects].map((p) => p.project_id)).size).toBe(45);
});

test('follows a renamed client', async () => {
  const { store, listNames } = await createProjects({ Gil: ['Attic'] });
  const [client] = await store.list('client');
  await store.transaction((tx) => tx.save('client', { ...client, name: 'Ruiz' }));
  expect(await listNames({ search: 'ruiz' })).toEqual(['Ruiz/Attic']);
});

test.each(['client', 'project'])('hides a project while its %s record is deleted', async (type) => {
  const { store, listNames } = await createProjects({ Gil: ['Attic'] });
  const [{ id }] = await store.list(type);
  await store.transaction((tx) => tx.remove(type, id));
  expect(await listNames()).toEqual([]);
  await store.transaction((tx) => tx.restore(type, id));
  expect(await listNames()).toEqual(['Gil/Attic']);
});

test('counts openings by stage and filters by status', async () => {
  const { store, listNames } = await createProjects({ Gil: ['Attic', 'Cellar'] });
  const attic = (await store.list('project')).find(({ name }) => name === 'Attic');
  const openings = [1, 2, 3].map(() => buildOpening({ project_id: attic.id }));
  await store.transaction((tx) => openings.forEach((opening) => tx.save('opening', opening)));

  await setPiecesChecked(store, listPieceUnits(openings[0]), true);

  expect(await listNames({ status: 'cutting' })).toEqual(['Gil/Attic']);
  expect(await getProjectSummary(store, attic.id)).toMatchObject({
    opening_count: 3,
    stage_counts: { to_cut: 2, cut: 1, assembling: 0, done: 0 },
  });
});
