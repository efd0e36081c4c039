import { dequal } from 'dequal';

import { getHand } from '@/domain/drawing/drawableOpening';
import type { Opening } from '@/types/records';

function listHandFields(opening: Opening) {
  const hingings = opening.sections
    .filter((section) => section.kind === 'hinged')
    .map((section) => [getHand(opening, section), section.hinge_type, section.swing_direction]);
  return [opening.view_side, opening.mount_side, hingings];
}

/** Tells whether an edit changes how an opening is assembled, which its lengths do not show. */
export function hasHandChanged(before: Opening, after: Opening): boolean {
  return !dequal(listHandFields(before), listHandFields(after));
}
