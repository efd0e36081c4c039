import { buildCalculationError } from '@/domain/cut-list/calculationError';
import { buildDocumentContext } from '@/test/buildDocumentContext';
import { extractText } from '@/test/extractText';
import { buildOpening, buildVariant } from '@/test/factories';

import { buildCuttingListCsv, buildCuttingListPdf } from './cuttingListDocuments';

const SPECIAL_REFS = ['Baño; lado "Ñ"', '=A1+1', '<b>W1</b>'];
const FAILED = {
  ref: 'W9',
  cut_pieces: [],
  calculation_errors: [buildCalculationError('invalid_length')],
};

function buildItems(...openingFields) {
  return openingFields.map((fields) => ({
    opening: buildOpening({ series_id: 'series', ...fields }),
    variant: buildVariant(),
  }));
}

function getPdfText(...openingFields) {
  return extractText(
    buildCuttingListPdf(buildDocumentContext(), buildItems(...openingFields)).html,
  );
}

function listCsvLines(items, contextFields = {}) {
  return buildCuttingListCsv(buildDocumentContext(contextFields), items).text.split('\r\n');
}

describe('PDF', () => {
  test('starts with the company, client, project, site and date', () => {
    expect(getPdfText({})).toMatch(
      /^Cutting list Northside Windows Client Harbour Hotel Project Ground floor Site 12 Quay Street Date January 4, 2027 /,
    );
  });

  test('lists each piece under its profile and colour', () => {
    expect(getPdfText({ room: 'Hall' })).toContain(
      'F1 · White Frame · Workshop 50 Piece Opening Length (mm) Angles Qty Frame W1 · Hall 1200 90°/90° 2',
    );
  });

  test('shows the frame size and the measured size where they differ', () => {
    expect(getPdfText({ gap_left_mm: 20 })).toContain('1180 × 1400 Measured 1200 × 1400');
  });

  test('names the openings that it leaves out', () => {
    expect(getPdfText({}, FAILED)).toContain('Left out because of a calculation error: W9');
  });

  test.each(SPECIAL_REFS)('field case 11: the reference %s stays text', (ref) => {
    expect(getPdfText({ ref })).toContain(`Frame ${ref} 1200`);
  });

  test('is named after the document and the project', () => {
    expect(buildCuttingListPdf(buildDocumentContext(), []).fileName).toBe(
      'Cutting list - Ground floor.pdf',
    );
  });
});

describe('CSV', () => {
  test('field case 11: has a byte order mark, semicolons, bare numbers and references as text', () => {
    const items = buildItems(...SPECIAL_REFS.map((ref) => ({ ref })));
    expect(listCsvLines(items, { hasDecimalComma: true })).toEqual([
      '\uFEFFProfile;Piece;Length (mm);Angle 1;Angle 2;Qty;Opening;Room;Colour;System;Note',
      'F1;Frame;1200;90;90;2;"Baño; lado ""Ñ""";;White;Workshop 50;',
      `F1;Frame;1200;90;90;2;"'=A1+1";;White;Workshop 50;`,
      'F1;Frame;1200;90;90;2;<b>W1</b>;;White;Workshop 50;',
    ]);
  });

  test('uses commas where the locale has a decimal point', () => {
    expect(listCsvLines(buildItems({}))[1]).toBe('F1,Frame,1200,90,90,2,W1,,White,Workshop 50,');
  });

  test.each(['+1', '-1', '@A1', '=1\n+1', '1-2'])('escapes the room %j', (room) => {
    expect(listCsvLines(buildItems({ room }))[1]).toContain(`,"'${room}",`);
  });

  test('names the openings that it leaves out', () => {
    expect(listCsvLines(buildItems(FAILED))[1]).toBe(
      ',,,,,,W9,,,,Left out because of a calculation error',
    );
  });
});
