import { getPieceCheckId } from '@/domain/production/pieceChecks';
import { getProjectSummary } from '@/services/database/repositories/projectSummaries';
import { getSetting } from '@/services/database/repositories/settings';
import { buildClient, buildCutPiece, buildOpening, buildProject } from '@/test/factories';
import { buildNetworkError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { FAKE_API_URL, startFakeServer } from '@/test/fakeServer/fakeServer';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';
import { startDevice } from '@/test/testDevice';

const PULL = 'GET /sync/pull';
const HOUR_MS = 3_600_000;

test('never overwrites a queued edit', async () => {
  const { server, device } = await startSyncedDevice();
  const client = buildClient({ name: 'Mine' });
  server.handlers['POST /sync/push'] = () =>
    Promise.reject(new FakeApiError(500, 'internal_error'));
  await device.save('client', client);
  server.records.saveEntity('client', { ...client, name: 'Theirs' });

  await device.sync();

  expect((await device.store.get('client', client.id)).name).toBe('Mine');
});

test('derives the project status when every child arrives before its parent', async () => {
  const { server, device } = await startSyncedDevice();
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  const piece = buildCutPiece({ qty: 1 });
  const opening = buildOpening({ project_id: project.id, cut_pieces: [piece] });
  const unit = { opening_id: opening.id, cut_piece_id: piece.id, unit_index: 0 };
  server.records.options.pageSize = 1;
  server.records.saveEntity('piece_check', { ...unit, id: getPieceCheckId(unit), checked: true });
  server.records.saveEntity('opening', opening);
  server.records.saveEntity('project', project);
  server.records.saveEntity('client', client);

  await device.sync();

  expect(await getProjectSummary(device.store, project.id)).toMatchObject({
    client_name: 'Harbour Hotel',
    status: 'assembly',
  });
});

test('reports the progress of an interrupted first pull, and resumes it after a restart', async () => {
  const server = startFakeServer();
  const credentials = server.accounts.saveMember();
  for (let index = 0; index < 8; index += 1) server.records.saveEntity('client', buildClient());
  server.records.options.pageSize = 4;
  const pull = server.handlers[PULL];
  server.handlers[PULL] = (request) =>
    request.params.since ? Promise.reject(buildNetworkError()) : pull(request);

  const device = await startDevice(FAKE_API_URL, credentials);
  expect(await getSetting(device.store, 'first_pull_progress')).toEqual({
    received_count: 4,
    total_count: 10,
  });

  server.handlers[PULL] = pull;
  await device.restart();
  await device.sync();
  expect(await device.store.list('client')).toHaveLength(8);
  expect(await getSetting(device.store, 'first_pull_progress')).toBeNull();
});

test('keeps the cursor when a page cannot be stored', async () => {
  const { server, device } = await startSyncedDevice();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const client = buildClient();
  const opening = buildOpening();
  server.records.saveEntity('client', client);
  server.records.saveEntity('opening', { ...opening, cut_pieces: null });
  await device.sync();
  expect(await device.store.list('client')).toEqual([]);

  server.records.saveEntity('opening', opening);
  await device.sync();

  expect(await device.store.list('client')).toEqual([client]);
  logError.mockRestore();
});

test("stamps edits with the server's clock", async () => {
  const { server, device } = await startSyncedDevice();
  server.records.options.clockOffsetMs = HOUR_MS;
  await device.sync();
  const client = buildClient();

  await device.save('client', client);

  const { updated_at } = await device.store.getRecord('client', client.id);
  expect((Date.parse(updated_at) - Date.now()) / HOUR_MS).toBeCloseTo(1, 1);
});

describe('after a backup restore', () => {
  test('pushes again what this device edited', async () => {
    const { server, device } = await startSyncedDevice();
    const restoreBackup = server.records.takeBackup();
    const client = buildClient();
    await device.save('client', client);
    await device.sync();

    restoreBackup();
    await device.sync();

    expect(server.records.getRecord('client', client.id)?.data.name).toBe('Harbour Hotel');
  });

  test('drops what it only pulled, and keeps the official series', async () => {
    const { server, device } = await startSyncedDevice();
    const client = buildClient({ name: 'In the backup' });
    server.records.saveEntity('client', client);
    const restoreBackup = server.records.takeBackup();
    server.records.saveEntity('client', { ...client, name: 'After the backup' });
    server.records.saveEntity('project', buildProject());
    await device.sync();

    restoreBackup();
    await device.sync();

    expect(await device.store.list('client')).toEqual([client]);
    expect(await device.store.list('project')).toEqual([]);
    expect(await device.store.list('series')).toHaveLength(14);
  });
});

describe('the official catalog', () => {
  test('is kept when its ETag is unchanged', async () => {
    const { server, device } = await startSyncedDevice();
    await device.restart();
    await device.sync();

    const request = server.requests.find(({ route }) => route === 'GET /catalog/series');
    expect(request.headers['If-None-Match']).toBe('"1"');
    expect(await device.store.list('series')).toHaveLength(14);
  });

  test('is replaced when its ETag changes', async () => {
    const { server, device } = await startSyncedDevice();
    Object.assign(server.catalog, { etag: '"2"', records: server.catalog.records.slice(0, 2) });
    await device.restart();
    await device.sync();
    expect(await device.store.list('series')).toHaveLength(2);
  });

  test('cannot be edited', async () => {
    const { device } = await startSyncedDevice();
    const [series] = await device.store.list('series');
    await expect(device.save('series', { ...series, source: 'custom' })).rejects.toThrow(
      'may not write',
    );
  });
});
