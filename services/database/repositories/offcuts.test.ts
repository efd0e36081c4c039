import { randomUUID } from 'node:crypto';

import { buildOffcut } from '@/test/barPlanFactories';
import { createTestWorkshop } from '@/test/createTestWorkshop';
import { buildSeries } from '@/test/factories';

import { addOffcut, listStockOffcuts, removeOffcut } from './offcuts';
import { setPiecesChecked } from './production';

async function planWithOffcut(offcut = buildOffcut(2500)) {
  const workshop = await createTestWorkshop([[1200, 2]], [[1200, 1]]);
  await addOffcut(workshop.store, offcut);
  const [view] = await workshop.planOpenings([workshop.openings[0]]);
  return { ...workshop, offcut, view };
}

async function listReservations({ store }) {
  return (await listStockOffcuts(store)).map((offcut) => offcut.reservingProjectName);
}

it('reserves an offcut when its plan is saved', async () => {
  expect(await listReservations(await planWithOffcut())).toEqual(['Ground floor']);
});

it.each([{ color: 'black' }, { finish: 'matt' }, { code: 'F2' }, { manufacturer: 'Other' }])(
  'does not use an offcut with %j',
  async (group) => {
    const { view } = await planWithOffcut(buildOffcut(2500, group));

    expect(view.bars).toMatchObject([{ source: 'new' }]);
  },
);

it('does not give a reserved offcut to another plan', async () => {
  const workshop = await planWithOffcut();

  const views = await workshop.planOpenings([workshop.openings[1]]);

  expect(views.map(({ bars }) => bars[0].source).sort()).toEqual(['new', 'offcut']);
});

it('passes an offcut on to the plan that replaces its holder', async () => {
  const workshop = await planWithOffcut();

  const views = await workshop.planOpenings([workshop.openings[0]]);

  expect(views).toMatchObject([{ outdatedReason: null, bars: [{ source: 'offcut' }] }]);
});

it('releases an offcut that the new plan does not use', async () => {
  const workshop = await planWithOffcut();

  await workshop.planOpenings(undefined, { usesOffcuts: false });

  expect(await listReservations(workshop)).toEqual([null]);
});

it('frees the offcuts of a deleted project', async () => {
  const workshop = await planWithOffcut();

  await workshop.store.transaction((tx) => tx.remove('project', workshop.project.id));

  expect(await listReservations(workshop)).toEqual([null]);
});

it('consumes an offcut at its first cut, and keeps the plan current', async () => {
  const workshop = await planWithOffcut();

  await workshop.checkPieces(workshop.view.bars[0].pieces[0]);

  expect(await listReservations(workshop)).toEqual([]);
  expect((await workshop.getState()).views).toMatchObject([{ outdatedReason: null }]);
});

it('returns an offcut to stock at a replan if its only check was undone', async () => {
  const workshop = await planWithOffcut();
  const [piece] = workshop.view.bars[0].pieces;
  await workshop.checkPieces(piece);
  await setPiecesChecked(workshop.store, [piece], false);

  await workshop.planOpenings(undefined, { usesOffcuts: false });

  expect(await listReservations(workshop)).toEqual([null]);
});

it('puts a plan out of date when another plan takes its offcut', async () => {
  const workshop = await planWithOffcut();

  await workshop.saveRecords([
    'offcut',
    { ...workshop.offcut, reserved_by_bar_plan_id: randomUUID() },
  ]);

  expect((await workshop.getState()).views).toMatchObject([{ outdatedReason: 'offcut_taken' }]);
});

it('puts a plan out of date when its offcut is removed', async () => {
  const workshop = await planWithOffcut();

  await removeOffcut(workshop.store, workshop.offcut.id);

  expect((await workshop.getState()).views).toMatchObject([{ outdatedReason: 'offcut_taken' }]);
});

it('does not bring a used offcut back when it is kept a second time', async () => {
  const workshop = await planWithOffcut();
  await workshop.checkPieces(workshop.view.bars[0].pieces[0]);

  await addOffcut(workshop.store, workshop.offcut);

  expect(await listReservations(workshop)).toEqual([]);
});

it("names an offcut's series after that series is deleted", async () => {
  const { store } = await createTestWorkshop();
  const series = buildSeries({ name: 'Workshop 45' });
  await store.transaction((tx) => {
    tx.save('series', series);
    tx.save('offcut', buildOffcut(2500, { manufacturer: null, series_id: series.id }));
    tx.remove('series', series.id);
  });

  expect(await listStockOffcuts(store)).toMatchObject([{ supplierName: 'Workshop 45' }]);
});
