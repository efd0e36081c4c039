import { buildCutPiece, buildOpening } from '@/test/factories';

import { calculateOpeningProgress } from './openingProgress';

test('keeps an opening with no pieces in to_cut', () => {
  expect(calculateOpeningProgress(buildOpening({ cut_pieces: [] }), [], []).stage).toBe('to_cut');
});

test('ignores a check whose unit_index is beyond the quantity', () => {
  const piece = buildCutPiece({ qty: 2 });
  const checks = [0, 2].map((unit_index) => ({
    cut_piece_id: piece.id,
    unit_index,
    checked: true,
  }));
  expect(calculateOpeningProgress(buildOpening({ cut_pieces: [piece] }), checks, [])).toEqual({
    stage: 'to_cut',
    piece_count: 2,
    checked_count: 1,
  });
});
