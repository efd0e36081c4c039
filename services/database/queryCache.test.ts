import { QueryObserver } from '@tanstack/react-query';

import { listPieceUnits } from '@/domain/production/pieceChecks';
import { createTestStore } from '@/test/createTestStore';
import { buildClient, buildOpening } from '@/test/factories';
import { waitUntil } from '@/test/waitUntil';

import { createQueryClient, createTrackingReader, refreshQueries } from './queryCache';
import { getProjectProgress, setPiecesChecked } from './repositories/production';

async function createCache() {
  const store = await createTestStore();
  const client = createQueryClient();
  store.database.subscribe((topics) => void refreshQueries(client, topics));
  function observe(name, read) {
    const queryFn = jest.fn((context) => read(createTrackingReader(store, context)));
    const options = { queryKey: [name], queryFn, staleTime: Infinity, gcTime: Infinity };
    const observer = new QueryObserver(client, options);
    const unsubscribe = observer.subscribe(() => {});
    return { queryFn, unsubscribe, getData: () => observer.getCurrentResult().data };
  }
  return { store, client, observe };
}

test('refreshes the progress but not the openings when a piece is checked', async () => {
  const { store, observe } = await createCache();
  const opening = buildOpening();
  await store.transaction((tx) => tx.save('opening', opening));
  const openings = observe('openings', (reader) =>
    reader.listChildren('opening', opening.project_id),
  );
  const progress = observe('progress', (reader) => getProjectProgress(reader, opening.project_id));
  await waitUntil(() => openings.getData() && progress.getData());

  await setPiecesChecked(store, listPieceUnits(opening), true);
  await waitUntil(() => progress.getData()[opening.id].stage === 'cut');

  expect(openings.queryFn).toHaveBeenCalledTimes(1);
});

test('refreshes the list of the parent that a record has left', async () => {
  const { store, observe } = await createCache();
  const opening = buildOpening();
  await store.transaction((tx) => tx.save('opening', opening));
  const openings = observe('openings', (reader) =>
    reader.listChildren('opening', opening.project_id),
  );
  await waitUntil(openings.getData);

  await store.transaction((tx) => tx.save('opening', buildOpening({ id: opening.id })));
  await waitUntil(() => openings.getData().length !== 1);

  expect(openings.getData()).toEqual([]);
});

test('does not keep the result of a first load that a write overtook', async () => {
  const { store, observe } = await createCache();
  const client = buildClient();
  const clients = observe('clients', async (reader) => {
    const result = await reader.list('client');
    await store.transaction((tx) => tx.save('client', client));
    return result;
  });
  await waitUntil(clients.getData);
  expect(clients.getData()).toEqual([client]);
});

test('drops outdated data that no screen is showing', async () => {
  const { store, client, observe } = await createCache();
  const clients = observe('clients', (reader) => reader.list('client'));
  await waitUntil(clients.getData);
  clients.unsubscribe();

  await store.transaction((tx) => tx.save('client', buildClient()));

  expect(client.getQueryData(['clients'])).toBeUndefined();
});
