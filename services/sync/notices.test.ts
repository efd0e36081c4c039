import { randomUUID } from 'node:crypto';

import { getPieceCheckId, listPieceUnits } from '@/domain/production/pieceChecks';
import { getOpeningProgress, setPiecesChecked } from '@/services/database/repositories/production';
import {
  buildClient,
  buildOpening,
  buildProject,
  buildSection,
  buildSeries,
  buildVariant,
} from '@/test/factories';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';

import { dismissNoticesUpTo, restoreReplacedVersion, takeUnannouncedNotices } from './notices';
import { listReviewItems } from './reviewItems';

async function startScenario(role?) {
  const scenario = await startSyncedDevice(role);
  const { device, server, byColleague } = scenario;
  return {
    ...scenario,
    listNotices: async () => (await listReviewItems(device.store)).notices,
    async saveAndSync(type, entity) {
      await device.save(type, entity);
      await device.sync();
    },
    async receiveEdit(type, entity, fields = {}) {
      server.records.saveEntity(type, entity, { ...byColleague, ...fields });
      await device.sync();
    },
  };
}

test('names who replaced an edit that had already synced, and where', async () => {
  const { saveAndSync, receiveEdit, listNotices } = await startScenario();
  const project = buildProject();
  const opening = buildOpening({ project_id: project.id });
  await saveAndSync('project', project);
  await saveAndSync('opening', opening);

  await receiveEdit('opening', { ...opening, height_mm: 1500 });

  expect(await listNotices()).toMatchObject([
    {
      kind: 'replaced',
      authorName: 'Sam Reed',
      location: 'Ground floor',
      previous_record: { data: { height_mm: 1400 } },
      current_record: { data: { height_mm: 1500 } },
    },
  ]);
});

test('keeps an offline edit that a later one supersedes', async () => {
  const { device, receiveEdit, listNotices } = await startScenario();
  const client = buildClient({ name: 'Mine' });
  device.goOffline();
  await device.save('client', client);
  await receiveEdit(
    'client',
    { ...client, name: 'Theirs' },
    { updated_at: '2099-01-01T00:00:00.000Z' },
  );

  await device.goOnline();

  expect((await device.store.get('client', client.id)).name).toBe('Theirs');
  expect(await listNotices()).toMatchObject([{ previous_record: { data: { name: 'Mine' } } }]);
});

test('raises a notice for the same user on another device', async () => {
  const { device, saveAndSync, receiveEdit, listNotices } = await startScenario();
  const client = buildClient();
  await saveAndSync('client', client);
  await receiveEdit(
    'client',
    { ...client, name: 'Other' },
    { updated_by: device.session.member.user_id },
  );
  expect(await listNotices()).toHaveLength(1);
});

test('raises no notice for a version that this device did not edit', async () => {
  const { receiveEdit, listNotices } = await startScenario();
  const client = buildClient();
  await receiveEdit('client', client);
  await receiveEdit('client', { ...client, name: 'Other' });
  expect(await listNotices()).toEqual([]);
});

test('raises a notice only once the content differs', async () => {
  const { saveAndSync, receiveEdit, listNotices } = await startScenario();
  const client = buildClient();
  await saveAndSync('client', client);
  await receiveEdit('client', client);
  expect(await listNotices()).toEqual([]);
  await receiveEdit('client', { ...client, name: 'Other' });
  expect(await listNotices()).toHaveLength(1);
});

test("stores the server's object_key without a notice", async () => {
  const { server, device, saveAndSync, listNotices } = await startScenario();
  const media = {
    id: randomUUID(),
    opening_id: randomUUID(),
    kind: 'photo',
    created_at: '2027-01-04T09:00:00.000Z',
    duration_s: null,
    object_key: null,
  };
  await saveAndSync('media', media);
  const stored = server.records.getRecord('media', media.id);

  server.records.storeRecord({ ...stored, data: { ...stored.data, object_key: 'key' } });
  await device.sync();

  expect((await device.store.get('media', media.id)).object_key).toBe('key');
  expect(await listNotices()).toEqual([]);
});

test('raises no notice when a colleague unchecks a piece', async () => {
  const { device, receiveEdit, listNotices } = await startScenario();
  const [unit] = listPieceUnits(buildOpening());
  await setPiecesChecked(device.store, [unit], true);
  await device.sync();
  await receiveEdit('piece_check', { ...unit, id: getPieceCheckId(unit), checked: false });
  expect(await listNotices()).toEqual([]);
});

test('announces a notice once', async () => {
  const { device, saveAndSync, receiveEdit } = await startScenario();
  const client = buildClient();
  await saveAndSync('client', client);
  await receiveEdit('client', { ...client, name: 'Other' });
  expect(await takeUnannouncedNotices(device.store)).toHaveLength(1);
  expect(await takeUnannouncedNotices(device.store)).toHaveLength(0);
});

test('keeps a notice that arrived after the newest one dismissed', async () => {
  const { device, saveAndSync, receiveEdit, listNotices } = await startScenario();
  for (const client of [buildClient({ name: 'Seen' }), buildClient({ name: 'Unseen' })]) {
    await saveAndSync('client', client);
    await receiveEdit('client', { ...client, notes: 'Changed' });
  }
  await dismissNoticesUpTo(device.store, (await listNotices())[1].id);
  expect(await listNotices()).toMatchObject([{ previous_record: { data: { name: 'Unseen' } } }]);
});

describe('Restore', () => {
  test('brings back the calculation with its checks, on the server too', async () => {
    const { server, device, saveAndSync, receiveEdit, listNotices } = await startScenario();
    const opening = buildOpening();
    await setPiecesChecked(device.store, listPieceUnits(opening), true);
    await saveAndSync('opening', opening);
    await receiveEdit('opening', buildOpening({ id: opening.id, width_mm: 1300 }));

    const notice = (await listNotices()).find(({ kind }) => kind === 'replaced');
    await restoreReplacedVersion(device.store, notice);
    await device.sync();

    expect({ ...server.records.getRecord('opening', opening.id).data, id: opening.id }).toEqual(
      opening,
    );
    expect((await getOpeningProgress(device.store, opening.id)).stage).toBe('cut');
  });

  test("undoes a colleague's deletion", async () => {
    const { device, saveAndSync, receiveEdit, listNotices } = await startScenario();
    const project = buildProject();
    await saveAndSync('project', project);
    await receiveEdit('project', project, { deleted_at: '2027-01-05T09:00:00.000Z' });

    await restoreReplacedVersion(device.store, (await listNotices())[0]);

    expect(await device.store.get('project', project.id)).toEqual(project);
    expect(await listNotices()).toEqual([]);
  });

  test('gives a series a version above the one it replaces', async () => {
    const { device, saveAndSync, receiveEdit, listNotices } = await startScenario();
    const series = buildSeries({ version: 2, notes: 'Mine' });
    await saveAndSync('series', series);
    await receiveEdit('series', { ...series, version: 3, notes: 'Theirs' });

    await restoreReplacedVersion(device.store, (await listNotices())[0]);

    expect(await device.store.get('series', series.id)).toMatchObject({
      version: 4,
      notes: 'Mine',
    });
  });
});

describe('a remeasured opening', () => {
  async function startWithOpening() {
    const scenario = await startScenario('workshop');
    const opening = buildOpening();
    await scenario.receiveEdit('opening', opening);
    const remeasured = buildOpening({ id: opening.id, width_mm: 1300 });
    return { ...scenario, opening, remeasured, unit: listPieceUnits(opening)[0] };
  }

  test('is reported to a member who checked its pieces offline', async () => {
    const { device, receiveEdit, listNotices, remeasured, unit } = await startWithOpening();
    device.goOffline();
    await receiveEdit('opening', remeasured);
    await setPiecesChecked(device.store, [unit], true);

    await device.goOnline();

    expect(await listNotices()).toMatchObject([{ kind: 'remeasured', authorName: 'Sam Reed' }]);
  });

  test('is not reported to a member who checked none', async () => {
    const { receiveEdit, listNotices, remeasured, unit } = await startWithOpening();
    await receiveEdit('piece_check', { ...unit, id: getPieceCheckId(unit), checked: true });
    await receiveEdit('opening', remeasured);
    expect(await listNotices()).toEqual([]);
  });

  test('is not reported when only its notes change', async () => {
    const { device, receiveEdit, listNotices, opening, unit } = await startWithOpening();
    await setPiecesChecked(device.store, [unit], true);
    await receiveEdit('opening', { ...opening, notes: 'Key at reception' });
    expect(await listNotices()).toEqual([]);
  });
});

describe('a change that keeps the checks', () => {
  async function startWithCutOpening() {
    const scenario = await startScenario('workshop');
    const variant = buildVariant();
    const { id: variant_id, project_id } = variant;
    const sections = [buildSection({ kind: 'hinged' })];
    const opening = buildOpening({ variant_id, project_id, sections, hinge: 'left' });
    await scenario.receiveEdit('variant', variant);
    await scenario.receiveEdit('opening', opening);
    await setPiecesChecked(scenario.device.store, listPieceUnits(opening), true);
    return { ...scenario, variant, opening };
  }

  test.each([
    ['hinge side', { hinge: 'right' }],
    ['mounting side', { mount_side: 'external' }],
    ['viewing side', { view_side: 'external' }],
    ['swing', { sections: [buildSection({ kind: 'hinged', swing_direction: 'outward' })] }],
  ])('is reported for the %s', async (_, fields) => {
    const { receiveEdit, listNotices, opening } = await startWithCutOpening();
    await receiveEdit('opening', { ...opening, ...fields });
    expect(await listNotices()).toMatchObject([{ kind: 'hand_changed' }]);
  });

  test('is reported for the colour of the variant', async () => {
    const { receiveEdit, listNotices, variant } = await startWithCutOpening();
    await receiveEdit('variant', { ...variant, color: 'anthracite' });
    expect(await listNotices()).toMatchObject([{ kind: 'color_changed' }]);
  });

  test('is not reported for the name of the variant', async () => {
    const { receiveEdit, listNotices, variant } = await startWithCutOpening();
    await receiveEdit('variant', { ...variant, name: 'Street side' });
    expect(await listNotices()).toEqual([]);
  });

  test('is not reported for the colour of another variant', async () => {
    const { receiveEdit, listNotices, variant } = await startWithCutOpening();
    const otherVariant = buildVariant({ project_id: variant.project_id });
    await receiveEdit('variant', otherVariant);
    await receiveEdit('variant', { ...otherVariant, color: 'anthracite' });
    expect(await listNotices()).toEqual([]);
  });
});
