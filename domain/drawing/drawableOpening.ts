import { listCells } from '@/domain/opening/listCells';
import type { FrameMeasurements, SectionMeasurements } from '@/domain/opening/measurements';
import type { Company, Opening, Section } from '@/types/records';

export type DrawableSection = SectionMeasurements &
  Partial<Pick<Section, 'hinge' | 'hinge_type' | 'swing_direction'>>;

/** The fields that a drawing reads. A saved opening has them all; an unsaved one needs no ids. */
export type DrawableOpening = FrameMeasurements &
  Pick<Opening, 'type' | 'hinge' | 'view_side'> & { sections: readonly DrawableSection[] };

export type TriangleConvention = Company['triangle_points_to'];

/** Applies until the company's record has been pulled. */
export const DEFAULT_TRIANGLE_CONVENTION: TriangleConvention = 'handle';

export type Hand = NonNullable<Section['hinge']>;

/** Returns the hinge side of the section's active leaf, or null if none has been chosen. */
export function getHand(opening: DrawableOpening, section: DrawableSection): Hand | null {
  return section.hinge ?? (opening.hinge === 'none' ? null : opening.hinge);
}

/** False while a size is missing, or when the gaps or a top light leave a cell no area. */
export function isDrawable(opening: DrawableOpening): boolean {
  const cells = listCells(opening);
  return cells.length > 0 && cells.every(({ width, height }) => width > 0 && height > 0);
}
