import { createTestStore } from '@/test/createTestStore';
import { buildClient, buildOpening, buildProject, buildVariant } from '@/test/factories';

import { getProjectRecords, saveProject } from './projects';
import { getVariantUsage } from './variants';

const client = buildClient({ name: 'Hotel Baño' });
const project = buildProject({ client_id: client.id });
const white = buildVariant({ project_id: project.id });
const black = buildVariant({ project_id: project.id, name: 'Black', color: 'black' });
const blackOpening = buildOpening({ project_id: project.id, variant_id: black.id });
const before = { client, project, variants: [black, white] };
const noRecords = { client: null, project: null, variants: [] };

let store;

beforeEach(async () => {
  store = await createTestStore();
  await saveProject(store, { before: noRecords, after: before });
});

function saveProjectOfNewClient(clientFields) {
  const newClient = buildClient(clientFields);
  const newProject = buildProject({ client_id: newClient.id });
  const after = { client: newClient, project: newProject, variants: [] };
  return saveProject(store, { before: noRecords, after });
}

test('saves a project with its client and variants', async () => {
  expect(await getProjectRecords(store, project.id)).toEqual({
    ...before,
    openingCounts: {},
    cutVariantIds: [],
  });
});

test('keeps a concurrent edit to records that the form left unchanged', async () => {
  await store.transaction((tx) => {
    tx.save('client', { ...client, phone: '555 0100' });
    tx.save('variant', { ...white, finish: 'matt' });
  });
  await saveProject(store, { before, after: { ...before, project: { ...project, name: 'Roof' } } });

  expect(await getProjectRecords(store, project.id)).toMatchObject({
    project: { name: 'Roof' },
    client: { phone: '555 0100' },
    variants: [{ finish: '' }, { finish: 'matt' }],
  });
});

test('uses the stored client when only its name is typed again', async () => {
  await saveProjectOfNewClient({ name: 'hotel bano' });

  expect(await store.list('client')).toEqual([client]);
  expect(await store.listChildren('project', client.id)).toHaveLength(2);
});

test('creates a second client of the same name when it has its own phone number', async () => {
  await saveProjectOfNewClient({ name: 'Hotel Baño', phone: '555 0100' });

  expect(await store.list('client')).toHaveLength(2);
});

test('removes a variant that the form removed', async () => {
  await saveProject(store, { before, after: { ...before, variants: [white] } });

  expect(await store.listChildren('variant', project.id)).toEqual([white]);
});

test('keeps a removed variant that an opening started to use meanwhile', async () => {
  await store.transaction((tx) => tx.save('opening', blackOpening));
  await saveProject(store, { before, after: { ...before, variants: [white] } });

  expect(await store.get('variant', black.id)).toEqual(black);
});

test('lists a variant that another device removed while an opening uses it', async () => {
  await store.transaction((tx) => {
    tx.save('opening', blackOpening);
    tx.remove('variant', black.id);
  });

  expect(await getVariantUsage(store, project.id)).toEqual({
    variants: [black, white],
    openingCounts: { [black.id]: 1 },
    cutVariantIds: [],
  });
});
