import { buildCutPiece } from '@/test/factories';

import { listChangedLengths } from './listChangedLengths';

function listChanges(before, after) {
  const changes = listChangedLengths(
    { cut_pieces: before.map(buildCutPiece) },
    { cut_pieces: after.map(buildCutPiece) },
  );
  return changes.map((change) => [change.before?.length_mm, change.after?.length_mm]);
}

it('pairs the old and new length of a piece, and leaves out the others', () => {
  const before = [{ length_mm: 900 }, { length_mm: 600 }];
  expect(listChanges(before, [{ length_mm: 600 }, { length_mm: 950 }])).toEqual([[900, 950]]);
});

it('lists a piece of another profile as removed and added', () => {
  expect(listChanges([{ code: 'F1' }], [{ code: 'F2' }])).toEqual([
    [1200, undefined],
    [undefined, 1200],
  ]);
});

it.each([{ qty: 4 }, { end_angle_deg: 45 }])('lists a piece that changes only by %j', (edit) => {
  expect(listChanges([{}], [edit])).toEqual([[1200, 1200]]);
});

it('does not list a profile that was only renamed', () => {
  expect(listChanges([{ profile_id: 'p1' }], [{ profile_id: 'p1', name: 'Head' }])).toEqual([]);
});
