import { buildDocumentContext } from '@/test/buildDocumentContext';
import { extractText } from '@/test/extractText';
import { buildCutPiece, buildOpening, buildSection, buildVariant } from '@/test/factories';

import { buildAssemblySheetPdf, buildDrawingPdf } from './openingDocuments';

const ITEM = {
  variant: buildVariant(),
  opening: buildOpening({
    hinge: 'left',
    sections: [buildSection({ kind: 'hinged', swing_direction: 'inward' })],
    cut_pieces: [buildCutPiece({ code: 'B1', name: 'Bead', side: 'internal', length_mm: 1100 })],
    panes: [{ pane_number: 1, width_mm: 1090, height_mm: 1290, qty: 1 }],
  }),
};

test("the drawing has its dimensions and states the company's convention", () => {
  const { html } = buildDrawingPdf(buildDocumentContext({ trianglePointsTo: 'hinge' }), ITEM);
  expect(extractText(html)).toContain(
    '1 1200 1400 Seen from inside · triangle points to the hinge',
  );
});

test.each([
  ['the hand and mounting side', 'Hinges left, opens in, seen from inside; internal mounting'],
  ['each part with its assembly side', 'B1 Bead Internal 1100 90°/90° 2'],
  ['the panes', 'W1 1 1090 × 1290 1'],
])('the assembly sheet shows %s', (_, expected) => {
  expect(extractText(buildAssemblySheetPdf(buildDocumentContext(), ITEM).html)).toContain(expected);
});
