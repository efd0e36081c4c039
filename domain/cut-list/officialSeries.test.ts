import cases from '@/test/data/cut-list-cases.json';
import { getOfficialSeries } from '@/test/officialSeries';

import { calculateCutList } from './calculateCutList';

function sumQuantities(items, getKey) {
  const totals = {};
  for (const item of items) totals[getKey(item)] = (totals[getKey(item)] ?? 0) + item.qty;
  return totals;
}

const sumPieces = (pieces) => sumQuantities(pieces, (piece) => `${piece.code} ${piece.length_mm}`);
const sumPanes = (panes) => sumQuantities(panes, (pane) => `${pane.width_mm} x ${pane.height_mm}`);

it.each(cases)('reproduces the catalogue table of $name', (testCase) => {
  const cutList = calculateCutList(testCase.opening, getOfficialSeries(testCase.series));

  expect(cutList.errors).toEqual([]);
  expect(sumPieces(cutList.pieces)).toEqual(sumPieces(testCase.expected_pieces));
  expect(sumPanes(cutList.panes)).toEqual(sumPanes(testCase.expected_panes));
});

it('cuts one frame, two mullions and two sashes for a Superior 83 QT composite', () => {
  const sections = ['hinged', 'fixed', 'hinged'].map((kind) => ({ kind, width_mm: 1000 }));

  const { pieces } = calculateCutList(
    { width_mm: 3000, height_mm: 1400, sections },
    getOfficialSeries('Superior 83 QT'),
  );

  expect(pieces.filter((piece) => piece.role !== 'bead')).toMatchObject([
    { role: 'frame', length_mm: 3000, qty: 2 },
    { role: 'frame', length_mm: 1400, qty: 2 },
    { role: 'mullion', length_mm: 1363, qty: 2 },
    { role: 'sash', length_mm: 975, qty: 4 },
    { role: 'sash', length_mm: 1369, qty: 4 },
  ]);
});
