import { createTestWorkshop } from '@/test/createTestWorkshop';

import { getKeptLength } from './offcutRules';
import { getSavedSettings, getStockLength } from './planSettings';
import { summarizePlans } from './planSummary';

async function getSummary(workshop) {
  const { views, checkedKeys } = await workshop.getState();
  return summarizePlans(views, checkedKeys, 500);
}

it('gives 1 bar, 3.2 % waste and 8 mm of saw loss for 2 x 2900', async () => {
  const workshop = await createTestWorkshop([[2900, 2]]);
  await workshop.planOpenings();

  expect(await getSummary(workshop)).toMatchObject({
    orderedBarCount: 1,
    wastePercentage: 3.2,
    sawLossMm: 8,
    keptOffcutCount: 0,
    savedBarCount: 0,
    isOptimal: true,
  });
});

it('counts the bars saved against first-fit decreasing', async () => {
  const workshop = await createTestWorkshop([
    [2400, 2],
    [1750, 4],
  ]);
  await workshop.planOpenings();

  expect(await getSummary(workshop)).toMatchObject({ orderedBarCount: 2, savedBarCount: 1 });
});

it('does not order a bar that has been cut into', async () => {
  const workshop = await createTestWorkshop([[2900, 4]]);
  const [view] = await workshop.planOpenings();
  await workshop.checkPieces(view.bars[0].pieces[0]);

  expect((await getSummary(workshop)).orderedBarCount).toBe(1);
});

it('does not claim the fewest bars for two separate plans of one group', async () => {
  const workshop = await createTestWorkshop([[1000, 1]], [[1000, 1]]);
  for (const opening of workshop.openings) await workshop.planOpenings([opening]);

  expect(await getSummary(workshop)).toMatchObject({ orderedBarCount: 2, isOptimal: false });
});

it('subtracts the end trim and the mitre reserves from an offcut that is kept', async () => {
  const workshop = await createTestWorkshop([[1200, 2, { angle_deg: 45, end_angle_deg: 45 }]]);

  const [{ plan, bars }] = await workshop.planOpenings(undefined, { end_trim_mm: 20 });

  expect([bars[0].offcut_mm, getKeptLength(plan, bars[0], 500)]).toEqual([3592, 3568]);
});

it.each([
  [5496, 500],
  [5497, null],
])('keeps the offcut of a %i piece as %s', async (length, expectedLength) => {
  const [{ plan, bars }] = await (await createTestWorkshop([[length, 1]])).planOpenings();

  expect(getKeptLength(plan, bars[0], 500)).toBe(expectedLength);
});

it('reads the settings back from the saved plans', async () => {
  const workshop = await createTestWorkshop([
    [1000, 1],
    [900, 1, { code: 'F2' }],
  ]);
  const settings = { stock_length_mm: 6500, kerf_mm: 3, end_trim_mm: 10 };

  const views = await workshop.planOpenings(undefined, settings);

  expect(
    getSavedSettings(
      views.map(({ plan }) => plan),
      4,
    ),
  ).toMatchObject(settings);
});

it("takes a group's stock length from its newest plan", async () => {
  const workshop = await createTestWorkshop([[1000, 1]]);
  const [{ plan }] = await workshop.planOpenings();
  const olderPlan = { ...plan, stock_length_mm: 6500, created_at: '2020-01-01T00:00:00.000Z' };

  expect(getStockLength(getSavedSettings([olderPlan, plan], 4), plan.group)).toBe(6000);
});
