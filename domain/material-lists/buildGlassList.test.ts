import { randomUUID } from 'node:crypto';

import { calculateOpening } from '@/domain/cut-list/calculateOpening';
import { buildCalculationError } from '@/domain/cut-list/calculationError';
import { buildDrawing } from '@/domain/drawing/buildDrawing';
import { buildOpening, buildSection } from '@/test/factories';
import { getOfficialSeries } from '@/test/officialSeries';

import { buildGlassList, listPaneRows } from './buildGlassList';

test('field case 9: the pane numbers of the drawing match the glass list', () => {
  const sections = [200, 200, 5600].map((width_mm) => buildSection({ width_mm }));
  const measured = buildOpening({ type: 'composite', width_mm: 6000, sections });
  const opening = calculateOpening(
    measured,
    getOfficialSeries('Generic aluminium composite'),
    randomUUID,
  );

  const { labels } = buildDrawing(opening, {
    size: { width: 328, height: 200 },
    trianglePointsTo: 'handle',
  });
  const numbersLeftToRight = labels
    .filter((label) => label.text.length === 1)
    .sort((first, second) => first.center[0] - second.center[0])
    .map((label) => label.text);

  expect(numbersLeftToRight).toEqual(['1', '2', '3']);
  expect(listPaneRows(opening).map((row) => [row.paneNumber, row.pane.width_mm])).toEqual([
    [1, 140],
    [2, 150],
    [3, 5540],
  ]);
});

test('groups by glazing, with fabric apart from glass', () => {
  const openings = [
    buildOpening({ glazing: '4/16/4' }),
    buildOpening(),
    buildOpening({ glazing: '4/16/4' }),
    buildOpening({ type: 'blind' }),
  ];
  expect(
    buildGlassList(openings).map((group) => [group.glazing, group.isFabric, group.rows.length]),
  ).toEqual([
    ['4/16/4', false, 2],
    ['', false, 1],
    ['', true, 1],
  ]);
});

test('names a cell without a pane rule as having no size', () => {
  expect(listPaneRows(buildOpening({ panes: [] }))).toMatchObject([{ paneNumber: 1, pane: null }]);
});

test('lists no pane for a shutter', () => {
  expect(listPaneRows(buildOpening({ type: 'shutter' }))).toEqual([]);
});

test('lists no pane for an opening with a calculation error', () => {
  expect(
    listPaneRows(buildOpening({ calculation_errors: [buildCalculationError('invalid_pane')] })),
  ).toEqual([]);
});
