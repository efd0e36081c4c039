import { buildVariables, type Variables } from '@/domain/formula/names';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import { listCells, type Cell } from '@/domain/opening/listCells';
import type { Measurements } from '@/domain/opening/measurements';
import type { Series } from '@/types/records';

import { appliesToCell, type ScopedRule } from './scopes';

/** One application of a profile or pane rule, with the values that its formulas see. */
type Repetition = {
  variables: Variables;
  pane_number: number;
  section_index: number | null;
};

type CellRepetition = Repetition & { cell: Cell };

/** Every repetition that an opening has, computed once for all of a series' rules. */
export type Layout = {
  opening: Repetition;
  sections: Repetition[];
  boundaries: Repetition[];
  cells: CellRepetition[];
};

export function buildLayout(measurements: Measurements, constants: Series['constants']): Layout {
  const frame = getFrameSize(measurements);
  const cells = listCells(measurements);
  const mainCells = cells.filter((cell) => !cell.is_top_light);
  const variables = buildVariables([
    ...Object.entries(constants),
    ['W', frame.width_mm],
    ['H', frame.height_mm],
    ['N', mainCells.length],
    ...mainCells.map((cell, index) => [`S${index + 1}`, cell.width] as const),
  ]);

  function buildRepetition(cell: Cell, height: number): CellRepetition {
    const { pane_number, section_index } = cell;
    const mullionCount = Number(section_index > 0) + Number(section_index < mainCells.length - 1);
    const cellVariables = buildVariables([
      ['Si', cell.width],
      ['Hi', height],
      ['Mi', mullionCount],
      ['Ti', Number(height < frame.height_mm)],
    ]);
    return {
      cell,
      pane_number,
      section_index,
      variables: new Map([...variables, ...cellVariables]),
    };
  }

  const sections = mainCells.map((cell) => buildRepetition(cell, frame.height_mm));
  return {
    opening: { variables, pane_number: mainCells[0]?.pane_number ?? 1, section_index: null },
    sections,
    boundaries: sections.slice(0, -1).map((section) => ({ ...section, variables })),
    cells: cells.map((cell) => buildRepetition(cell, cell.height)),
  };
}

export function listRepetitions(rule: ScopedRule, layout: Layout): Repetition[] {
  switch (rule.scope) {
    case 'opening':
      return [layout.opening];
    case 'section':
      return layout.sections;
    case 'section_boundary':
      return layout.boundaries;
    case 'top_light':
      return layout.cells.filter(({ cell }) => cell.is_top_light);
    default:
      return layout.cells.filter(({ cell }) => appliesToCell(rule, cell));
  }
}
