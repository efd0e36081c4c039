import { buildDocumentContext } from '@/test/buildDocumentContext';
import { extractText } from '@/test/extractText';
import { buildOpening } from '@/test/factories';

import { buildGlassListCsv, buildGlassListPdf } from './glassListDocuments';

const OPENINGS = [
  buildOpening({
    glazing: '4/16/4',
    panes: [{ pane_number: 1, width_mm: 543, height_mm: 1299, qty: 2 }],
  }),
  buildOpening({ ref: 'W2', panes: [] }),
];

test('the PDF lists the panes by glazing, and the cells that have no size', () => {
  const text = extractText(buildGlassListPdf(buildDocumentContext(), OPENINGS).html);
  expect(text).toContain('4/16/4 2 panes Opening Pane Width × height (mm) Qty W1 1 543 × 1299 2');
  expect(text).toContain('W2 1 No size: the series has no rule for it');
});

test('the CSV has bare sizes, and a glazing that no spreadsheet reads as a date', () => {
  expect(buildGlassListCsv(buildDocumentContext(), OPENINGS).text.split('\r\n')).toEqual([
    '\uFEFFOpening,Room,Pane,Width (mm),Height (mm),Qty,Glazing,Note',
    `W1,,1,543,1299,2,"'4/16/4",`,
    'W2,,1,,,,Glazing not specified,No size: the series has no rule for it',
  ]);
});

test.each(['1.10', '4.4.2', '012'])(
  'field case 11: the reference %s stays text in the CSV',
  (ref) => {
    const { text } = buildGlassListCsv(buildDocumentContext(), [buildOpening({ ref })]);
    expect(text).toContain(`\r\n"'${ref}",`);
  },
);
