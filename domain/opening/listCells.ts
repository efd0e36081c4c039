import type { SectionKind } from '@/types/records';

import { getFrameSize } from './getFrameSize';
import type { Measurements, SectionMeasurements } from './measurements';
import { scaleSectionWidths } from './sectionWidths';

/**
 * A section, or its part above or below the transom. Coordinates are millimetres from the frame's
 * top left corner, and run to the frame's outside edge or to a mullion or transom axis.
 */
export type Cell = {
  pane_number: number;
  section_index: number;
  kind: SectionKind;
  leaf_count: number;
  is_top_light: boolean;
  x: number;
  y: number;
  width: number;
  height: number;
};

type CellRow = Pick<Cell, 'kind' | 'leaf_count' | 'is_top_light' | 'y' | 'height'>;

/** Lists the cells from left to right, with a top light before the cell under it. */
export function listCells(measurements: Measurements): Cell[] {
  const frameHeight = getFrameSize(measurements).height_mm;
  const widths = scaleSectionWidths(measurements);
  const cells: Cell[] = [];
  let x = 0;
  measurements.sections.forEach((section, section_index) => {
    const width = widths[section_index] ?? 0;
    for (const row of splitSection(section, frameHeight)) {
      cells.push({ ...row, pane_number: cells.length + 1, section_index, x, width });
    }
    x += width;
  });
  return cells;
}

function splitSection(section: SectionMeasurements, frameHeight: number): CellRow[] {
  const { kind, leaf_count = 1 } = section;
  const transomY = section.top_light_height_mm ?? 0;
  const mainRow = {
    kind,
    leaf_count: kind === 'fixed' ? 1 : leaf_count,
    is_top_light: false,
    y: transomY,
    height: frameHeight - transomY,
  };
  if (transomY === 0) return [mainRow];
  return [{ kind: 'fixed', leaf_count: 1, is_top_light: true, y: 0, height: transomY }, mainRow];
}
