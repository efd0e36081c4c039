import { randomUUID } from 'node:crypto';

import { TooManyPiecesError } from '@/domain/bar-plan/createPlans';
import { getKeptOffcutId } from '@/domain/bar-plan/offcutRules';
import { CancellationError } from '@/domain/bar-plan/optimizer/task';
import { getGroupKey } from '@/domain/bar-plan/planGroups';
import {
  buildAdditionRequest,
  buildOutdatedRequest,
  buildRecutRequest,
  listUncoveredOpenings,
} from '@/domain/bar-plan/planRequests';
import { buildOffcut, recalculate } from '@/test/barPlanFactories';
import { createTestWorkshop, DEFAULT_PLAN_SETTINGS } from '@/test/createTestWorkshop';
import { buildVariant } from '@/test/factories';

import { addOffcut } from './offcuts';

/** Formats each bar of each plan, such as "new 6000: 2900 2900". */
function formatBars(views) {
  return views.map(({ bars }) =>
    bars.map(
      (bar) =>
        `${bar.source} ${bar.stock_mm}: ${bar.pieces.map((piece) => piece.length_mm).join(' ')}`,
    ),
  );
}

async function listOutdatedReasons(workshop) {
  return (await workshop.getState()).views.map((view) => view.outdatedReason);
}

async function listUncoveredRefs(workshop) {
  const { projectPlans, checkedKeys } = await workshop.getState();
  return listUncoveredOpenings(projectPlans, checkedKeys).map(({ ref }) => ref);
}

describe('grouping', () => {
  it('lets two openings share a bar', async () => {
    const workshop = await createTestWorkshop([[2900, 1]], [[2900, 1]]);

    expect(formatBars(await workshop.planOpenings())).toEqual([['new 6000: 2900 2900']]);
  });

  it('field case 4: takes a bar for each colour', async () => {
    const workshop = await createTestWorkshop([[2900, 1]], [[2900, 1]]);
    const variant = buildVariant({ project_id: workshop.project.id, color: 'anthracite' });
    await workshop.saveRecords(
      ['variant', variant],
      ['opening', { ...workshop.openings[1], variant_id: variant.id }],
    );

    expect(formatBars(await workshop.planOpenings())).toEqual([
      ['new 6000: 2900'],
      ['new 6000: 2900'],
    ]);
  });

  it.each([
    ['shares a bar between two series of one manufacturer', 'Acme', 1],
    ['separates two series that have no manufacturer', null, 2],
  ])('%s', async (_, series_manufacturer, expectedPlanCount) => {
    const workshop = await createTestWorkshop([[1000, 1]], [[1000, 1]]);
    for (const opening of workshop.openings) {
      await workshop.saveRecords([
        'opening',
        { ...opening, series_manufacturer, series_id: randomUUID() },
      ]);
    }

    expect(await workshop.planOpenings()).toHaveLength(expectedPlanCount);
  });

  it("prefers a group's stock length to that of all groups", async () => {
    const workshop = await createTestWorkshop([
      [1000, 1],
      [900, 1, { code: 'F2' }],
    ]);
    const groupStockLengths = { [getGroupKey(buildOffcut(1).group)]: 3000 };

    const views = await workshop.planOpenings(undefined, {
      stock_length_mm: 6500,
      groupStockLengths,
    });

    expect(formatBars(views)).toEqual([['new 3000: 1000'], ['new 6500: 900']]);
  });

  it('refuses a group of more than 20,000 pieces', async () => {
    const workshop = await createTestWorkshop([[1000, 20001]]);

    await expect(workshop.planOpenings()).rejects.toBeInstanceOf(TooManyPiecesError);
  });
});

describe('coverage', () => {
  it('names an opening that no plan covers', async () => {
    const workshop = await createTestWorkshop([[1000, 1]], [[900, 1]]);

    await workshop.planOpenings([workshop.openings[0]]);

    expect(await listUncoveredRefs(workshop)).toEqual(['W2']);
  });

  it('does not call an opening uncovered for an oversize piece', async () => {
    const workshop = await createTestWorkshop([[5000, 1]]);

    const [view] = await workshop.planOpenings(undefined, { stock_length_mm: 3000 });

    expect(view.oversizeParts).toMatchObject([{ ref: 'W1', length_mm: 5000 }]);
    expect(await listUncoveredRefs(workshop)).toEqual([]);
  });

  it('keeps the plan of other openings', async () => {
    const workshop = await createTestWorkshop([[1000, 2]], [[900, 1]]);
    const [firstView] = await workshop.planOpenings([workshop.openings[0]]);

    const views = await workshop.planOpenings([workshop.openings[1]]);

    expect(views.map(({ plan }) => plan)).toContainEqual(firstView.plan);
    expect(views).toHaveLength(2);
  });

  it('never adds a piece that a saved plan holds', async () => {
    const workshop = await createTestWorkshop([[1000, 1]], [[900, 1]]);
    await workshop.planOpenings([workshop.openings[0]]);

    const views = await workshop.runRequest(
      buildAdditionRequest(workshop.openings, DEFAULT_PLAN_SETTINGS),
    );

    expect(formatBars(views).flat().sort()).toEqual(['new 6000: 1000', 'new 6000: 900']);
  });

  it('leaves checked pieces out', async () => {
    const workshop = await createTestWorkshop([[1000, 3]]);
    const [{ id, cut_pieces }] = workshop.openings;
    await workshop.checkPieces({ opening_id: id, cut_piece_id: cut_pieces[0].id, unit_index: 1 });

    const [view] = await workshop.planOpenings();

    expect(view.bars[0].pieces.map((piece) => piece.unit_index)).toEqual([0, 2]);
  });

  it('keeps the saved plan when a run is cancelled', async () => {
    const workshop = await createTestWorkshop([[1000, 2]]);
    const views = await workshop.planOpenings();
    const request = buildRecutRequest(views[0], views[0].bars[0].pieces[0]);

    await expect(workshop.runRequest(request, AbortSignal.abort())).rejects.toBeInstanceOf(
      CancellationError,
    );
    expect((await workshop.getState()).views).toEqual(views);
  });
});

describe('out-of-date plans', () => {
  it('stays current when its pieces are checked or an opening is renamed', async () => {
    const workshop = await createTestWorkshop([[1000, 2]]);
    const [view] = await workshop.planOpenings();

    await workshop.checkPieces(...view.bars[0].pieces);
    await workshop.saveRecords(['opening', { ...workshop.openings[0], ref: 'Kitchen' }]);

    expect(await listOutdatedReasons(workshop)).toEqual([null]);
  });

  it.each([
    ['is recalculated', (tx, { openings }) => tx.save('opening', recalculate(openings[0]))],
    ['is deleted', (tx, { openings }) => tx.remove('opening', openings[0].id)],
    ['changes colour', (tx, { variant }) => tx.save('variant', { ...variant, color: 'black' })],
  ])('is out of date when an opening %s', async (_, change) => {
    const workshop = await createTestWorkshop([[1000, 2]]);
    await workshop.planOpenings();

    await workshop.store.transaction((tx) => change(tx, workshop));

    expect(await listOutdatedReasons(workshop)).toEqual(['opening_changed']);
  });

  it('lets the newer plan keep a piece that two devices planned', async () => {
    const workshop = await createTestWorkshop([[1000, 2]]);
    const [{ plan }] = await workshop.planOpenings();

    await workshop.saveRecords([
      'bar_plan',
      { ...plan, id: randomUUID(), created_at: '2020-01-01T00:00:00.000Z' },
    ]);

    expect(await listOutdatedReasons(workshop)).toEqual(['planned_again', null]);
  });

  it('replans only the groups that are out of date', async () => {
    const workshop = await createTestWorkshop([[1000, 1]], [[900, 1, { code: 'F2' }]]);
    const [firstView] = await workshop.planOpenings();
    await workshop.saveRecords(['opening', recalculate(workshop.openings[1])]);
    const { projectPlans } = await workshop.getState();

    const views = await workshop.runRequest(
      buildOutdatedRequest(projectPlans, DEFAULT_PLAN_SETTINGS),
    );

    expect(views).toMatchObject([{ plan: firstView.plan }, { outdatedReason: null }]);
  });
});

describe('recut', () => {
  it('unchecks the piece and plans it with the uncut pieces, from the rest of its bar', async () => {
    const workshop = await createTestWorkshop([[1400, 4]]);
    const [view] = await workshop.planOpenings();
    const [goodPiece, miscutPiece] = view.bars[0].pieces;
    await workshop.checkPieces(goodPiece, miscutPiece);

    const views = await workshop.runRequest(buildRecutRequest(view, miscutPiece));

    expect(formatBars(views)).toEqual([['remnant 3192: 1400 1400', 'new 6000: 1400']]);
    expect([...(await workshop.getState()).checkedKeys]).toEqual([goodPiece.key]);
  });

  it('counts the rest of the bar once if it was already added to stock', async () => {
    const workshop = await createTestWorkshop([[1200, 2]]);
    const [view] = await workshop.planOpenings();
    const [bar] = view.bars;
    await workshop.checkPieces(...bar.pieces);
    await addOffcut(workshop.store, { ...buildOffcut(3592), id: getKeptOffcutId(view.plan, bar) });

    const views = await workshop.runRequest(buildRecutRequest(view, bar.pieces[0]));

    expect(formatBars(views)).toEqual([['offcut 3592: 1200']]);
  });

  it('carries an uncut remnant into a further plan', async () => {
    const workshop = await createTestWorkshop([[1400, 3]]);
    const [view] = await workshop.planOpenings();
    await workshop.checkPieces(view.bars[0].pieces[0]);
    await workshop.planOpenings();

    expect(formatBars(await workshop.planOpenings())).toEqual([['remnant 4596: 1400 1400']]);
  });
});
