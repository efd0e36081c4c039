import { listCells } from './listCells';

it('numbers a top light before the cell under it', () => {
  const sections = [
    { kind: 'sliding', leaf_count: 2, width_mm: 1400, top_light_height_mm: 400 },
    { kind: 'hinged', width_mm: 600 },
  ];

  expect(listCells({ width_mm: 2000, height_mm: 1500, sections })).toMatchObject([
    { pane_number: 1, kind: 'fixed', leaf_count: 1, x: 0, y: 0, width: 1400, height: 400 },
    { pane_number: 2, kind: 'sliding', leaf_count: 2, x: 0, y: 400, width: 1400, height: 1100 },
    { pane_number: 3, kind: 'hinged', leaf_count: 1, x: 1400, y: 0, width: 600, height: 1500 },
  ]);
});

it('scales the sections to the frame in proportion', () => {
  const sections = [900, 300].map((width_mm) => ({ kind: 'fixed', width_mm }));

  const cells = listCells({ width_mm: 1200, height_mm: 1000, gap_left_mm: 10, sections });

  expect(cells.map((cell) => cell.width)).toEqual([892.5, 297.5]);
});
