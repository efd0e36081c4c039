import { act, screen } from '@testing-library/react-native';

import { listPieceUnits } from '@/domain/production/pieceChecks';
import { setPiecesChecked } from '@/services/database/repositories/production';
import { buildClient, buildOpening } from '@/test/factories';
import { buildNetworkError } from '@/test/fakeServer/fakeHttp';
import { pressButton, pressModalButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

async function renderWithActions(options?) {
  const app = await renderApp(options);
  const updated_by = app.server.accounts.saveMember({ display_name: 'Sam Reed' }).member.user_id;
  return {
    ...app,
    async save(type, entity) {
      await act(() => app.store.transaction((tx) => tx.save(type, entity)));
      await app.syncNow();
    },
    async receiveEdit(type, entity) {
      app.server.records.saveEntity(type, entity, { updated_by });
      await app.syncNow();
    },
  };
}

function findBadge(label: string) {
  return screen.findByRole('button', { name: `Sync status: ${label}` });
}

test('shows the pending count offline, and Synced after reconnecting', async () => {
  const { deviceServices, save } = await renderWithActions();
  act(() => deviceServices.connectivity.setOnline(false));
  await save('client', buildClient());

  await pressButton('Sync status: Offline · 1');
  expect(await screen.findByText('Waiting to be sent (1)')).toBeOnTheScreen();
  expect(screen.getByText('Clients')).toBeOnTheScreen();

  act(() => deviceServices.connectivity.setOnline(true));
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('says when the server cannot be reached', async () => {
  const { server, syncNow } = await renderWithActions();
  server.handlers['GET /sync/pull'] = () => Promise.reject(buildNetworkError());
  await syncNow();
  await pressButton('Sync status: Offline');
  expect(await screen.findByText('The server cannot be reached')).toBeOnTheScreen();
});

describe('a rejected record', () => {
  async function openRejectedClient() {
    const app = await renderWithActions();
    const client = buildClient();
    app.server.records.rejections.set(client.id, 'forbidden');
    await app.save('client', client);
    await pressButton('Sync status: 1 failed');
    expect(await screen.findByText(/^Not allowed\./)).toBeOnTheScreen();
    return { ...app, client };
  }

  test('is sent again with Retry', async () => {
    const { server, client } = await openRejectedClient();
    server.records.rejections.clear();
    await pressButton('Retry: Client Harbour Hotel');
    await screen.findByText('Everything is synced');
    expect(server.records.getRecord('client', client.id)).not.toBeNull();
  });

  test('is discarded after a warning that it exists only here', async () => {
    const { store } = await openRejectedClient();
    await pressButton('Discard: Client Harbour Hotel');
    expect(await screen.findByText(/exists only on this device/)).toBeOnTheScreen();
    pressModalButton('Discard');
    await screen.findByText('Everything is synced');
    expect(await store.list('client')).toEqual([]);
  });
});

test("prompts about a colleague's change, shows both values, and restores", async () => {
  const { store, save, receiveEdit } = await renderWithActions();
  const opening = buildOpening({ height_mm: 1400 });
  await save('opening', opening);
  await receiveEdit('opening', { ...opening, height_mm: 1450 });
  expect(await screen.findByText('Opening W1: Changed by Sam Reed')).toBeOnTheScreen();
  expect(await findBadge('Synced, 1 notice')).toBeOnTheScreen();

  await pressButton('Review');
  expect(await screen.findByLabelText('Height. Yours: 1400. Now: 1450')).toBeOnTheScreen();
  await pressButton('Restore: Opening W1');
  pressModalButton('Close');

  await findBadge('Synced');
  expect((await store.get('opening', opening.id)).height_mm).toBe(1400);
});

test('warns that Restore would reset the ticks of the current version', async () => {
  const { store, save, receiveEdit } = await renderWithActions();
  const opening = buildOpening();
  const remeasured = buildOpening({ id: opening.id, width_mm: 1250 });
  await save('opening', opening);
  await receiveEdit('opening', remeasured);
  await act(() => setPiecesChecked(store, listPieceUnits(remeasured), true));

  await pressButton('Sync status: Synced, 1 notice');

  expect(
    await screen.findByText(/^2 pieces of the current version are already cut/),
  ).toBeOnTheScreen();
});

test('tells a workshop member who remeasured an opening, without Restore', async () => {
  const opening = buildOpening();
  const { store, receiveEdit } = await renderWithActions({
    role: 'workshop',
    records: [['opening', opening]],
  });
  await act(() => setPiecesChecked(store, listPieceUnits(opening), true));
  await receiveEdit('opening', buildOpening({ id: opening.id, width_mm: 1250 }));

  await pressButton('Sync status: Synced, 1 notice');

  expect(await screen.findByText(/^Remeasured by Sam Reed · /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});

test('shows a workshop member the new mounting side of an opening that they cut', async () => {
  const opening = buildOpening({ mount_side: 'internal' });
  const { store, receiveEdit } = await renderWithActions({
    role: 'workshop',
    records: [['opening', opening]],
  });
  await act(() => setPiecesChecked(store, listPieceUnits(opening), true));
  await receiveEdit('opening', { ...opening, mount_side: 'external' });

  await pressButton('Sync status: Synced, 1 notice');

  expect(await screen.findByText('Now: Seen from inside; external mounting')).toBeOnTheScreen();
});
