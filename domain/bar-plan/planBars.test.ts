import { CancellationError } from './optimizer/task';
import { planBars } from './planBars';

function planPieces(items, overrides = {}, options = undefined) {
  const pieces = items.map(([length_mm, qty, angle_deg, end_angle_deg]) => ({
    id: String(length_mm),
    length_mm,
    qty,
    angle_deg,
    end_angle_deg,
  }));
  return planBars({ stock_length_mm: 6000, kerf_mm: 4, pieces, ...overrides }, options);
}

function listOffcuts(plan) {
  return plan.bars.map((bar) => bar.offcut_mm);
}

describe('rules', () => {
  it('cuts 2 x 2900 from one bar with an offcut of 192 and 3.2 % waste', async () => {
    expect(await planPieces([[2900, 2]])).toEqual({
      bars: [{ stock_mm: 6000, offcut_id: null, pieces: ['2900', '2900'], offcut_mm: 192 }],
      waste_pct: 3.2,
      oversize_piece_ids: [],
      is_optimal: true,
      ffd_bar_count: 1,
    });
  });

  it('field case 1: a piece as long as the bar takes one bar with no offcut', async () => {
    const plan = await planPieces([[1500, 1]], { stock_length_mm: 1500 });

    expect(plan).toMatchObject({ bars: [{ offcut_mm: 0 }], waste_pct: 0, is_optimal: true });
  });

  it('lists a piece longer than the bar and plans the rest', async () => {
    const plan = await planPieces([
      [6001, 2],
      [1000, 1],
    ]);

    expect(plan).toMatchObject({ oversize_piece_ids: ['6001'], bars: [{ pieces: ['1000'] }] });
  });

  it('gives an empty plan for no pieces', async () => {
    expect(await planPieces([])).toMatchObject({ bars: [], waste_pct: 0, is_optimal: true });
  });

  it('cuts six square 996s from one bar', async () => {
    expect(listOffcuts(await planPieces([[996, 6]]))).toEqual([0]);
  });

  it.each([
    [45, 45],
    [45, 90],
    [90, 45],
  ])('needs two bars for six 996s at %i/%i', async (angle, endAngle) => {
    expect(listOffcuts(await planPieces([[996, 6, angle, endAngle]]))).toEqual([1000, 5000]);
  });

  it('reserves the end trim in the fit test but not in the reported offcut', async () => {
    expect(listOffcuts(await planPieces([[2990, 2]], { end_trim_mm: 20 }))).toEqual([3006, 3006]);
  });

  it('lists a piece that the end trim leaves no room for', async () => {
    expect((await planPieces([[5990, 1]], { end_trim_mm: 20 })).oversize_piece_ids).toEqual([
      '5990',
    ]);
  });

  it('field case 5: orders the pieces of a bar for one angle change', async () => {
    const plan = await planPieces([
      [1400, 1, 45],
      [1300, 1, 90],
      [1200, 1, 45],
      [1100, 1, 90],
    ]);

    expect(plan.bars.map((bar) => bar.pieces)).toEqual([['1400', '1200', '1300', '1100']]);
  });

  it('cuts a piece with one mitre between the mitred and the square pieces', async () => {
    const plan = await planPieces([
      [2000, 1, 90],
      [1500, 1, 45, 90],
      [1000, 1, 45],
    ]);

    expect(plan.bars[0].pieces).toEqual(['1000', '1500', '2000']);
  });
});

describe('stock offcuts', () => {
  it('field case 3: cuts 2 x 1200 from a 2500 offcut with 92 of scrap', async () => {
    const plan = await planPieces([[1200, 2]], { offcuts: [{ id: 'A', length_mm: 2500 }] });

    expect(plan.bars).toEqual([
      { stock_mm: 2500, offcut_id: 'A', pieces: ['1200', '1200'], offcut_mm: 92 },
    ]);
  });

  it('field case 3: takes one new bar and leaves 3592 when no offcut is in stock', async () => {
    expect(listOffcuts(await planPieces([[1200, 2]]))).toEqual([3592]);
  });

  it('takes the shortest offcut that fits', async () => {
    const offcuts = [
      { id: 'long', length_mm: 3000 },
      { id: 'too short', length_mm: 900 },
      { id: 'short', length_mm: 1300 },
    ];

    expect((await planPieces([[1200, 1]], { offcuts })).bars).toMatchObject([
      { offcut_id: 'short' },
    ]);
  });

  it('saves a new bar by filling an offcut better than first-fit decreasing', async () => {
    const offcuts = [{ id: 'A', length_mm: 3010 }];

    const plan = await planPieces(
      [
        [2000, 1],
        [1500, 2],
        [3900, 1],
      ],
      { offcuts },
    );

    expect(plan).toMatchObject({ ffd_bar_count: 2, is_optimal: true });
    expect(plan.bars.map((bar) => bar.pieces)).toEqual([
      ['1500', '1500'],
      ['3900', '2000'],
    ]);
  });
});

describe('improvement', () => {
  it('field case 2: takes two bars where first-fit decreasing takes three', async () => {
    const plan = await planPieces([
      [2400, 2],
      [1750, 4],
    ]);

    expect(listOffcuts(plan)).toEqual([88, 88]);
    expect(plan).toMatchObject({ ffd_bar_count: 3, is_optimal: true });
  });

  it('proves a high-quantity job optimal above its total length', async () => {
    const plan = await planPieces([
      [1733, 160],
      [1671, 86],
      [1508, 28],
      [830, 28],
      [613, 160],
      [463, 86],
    ]);

    expect(plan.bars).toHaveLength(106);
    expect(plan).toMatchObject({ ffd_bar_count: 109, is_optimal: true });
  });

  it('rejects when it is cancelled', async () => {
    const controller = new AbortController();
    const plan = planPieces([[1200, 2]], {}, { signal: controller.signal });

    controller.abort();

    await expect(plan).rejects.toBeInstanceOf(CancellationError);
  });
});

describe('invalid input', () => {
  it.each([
    [[[1200, 1]], { kerf_mm: 3.5 }, 'kerf_mm to be an integer from 0 to 10, got 3.5'],
    [[[1200, 1]], { kerf_mm: 11 }, 'kerf_mm to be an integer from 0 to 10, got 11'],
    [[[1200, 1]], { end_trim_mm: 6000 }, 'end_trim_mm to be an integer from 0 to 5999, got 6000'],
    [[[NaN, 1]], {}, 'pieces[].length_mm to be an integer from 1 to 1000000, got NaN'],
    [
      [
        [1200, 20000],
        [900, 1],
      ],
      {},
      'from 0 to 20000, got 20001',
    ],
  ])('rejects %j with %j', async (items, overrides, message) => {
    await expect(planPieces(items, overrides)).rejects.toThrow(message);
  });
});
