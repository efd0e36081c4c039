import { randomUUID } from 'node:crypto';

import type { SeedRecord } from '@/dev/demo/seedingApi';
import type { CutPiece, Offcut, Opening } from '@/types/records';

import {
  buildClient,
  buildCutPiece,
  buildOpening,
  buildProject,
  buildSeries,
  buildVariant,
} from './factories';

/** A cut piece of profile F1, as [length_mm, qty] or with further fields. */
export type PieceSeed = [length_mm: number, qty: number, overrides?: Partial<CutPiece>];

/** Builds a white project by manufacturer Acme, with openings W1, W2, ... of the given pieces. */
export function buildWorkshopProject(...piecesByOpening: PieceSeed[][]) {
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  const variant = buildVariant({ project_id: project.id });
  const series = buildSeries();
  const openings = piecesByOpening.map((pieces, index): Opening =>
    buildOpening({
      project_id: project.id,
      variant_id: variant.id,
      series_id: series.id,
      series_manufacturer: 'Acme',
      ref: `W${index + 1}`,
      created_at: new Date(Date.UTC(2027, 0, 4, 9, index)).toISOString(),
      cut_pieces: pieces.map(([length_mm, qty, overrides]) =>
        buildCutPiece({ length_mm, qty, ...overrides }),
      ),
    }),
  );
  const records: SeedRecord[] = [
    ['client', client],
    ['project', project],
    ['variant', variant],
    ['series', series],
    ...openings.map((opening): SeedRecord => ['opening', opening]),
  ];
  return { project, variant, openings, records };
}

/** Builds a free offcut that suits the pieces of buildWorkshopProject. */
export function buildOffcut(length_mm: number, group: Partial<Offcut['group']> = {}): Offcut {
  return {
    id: randomUUID(),
    group: {
      manufacturer: 'Acme',
      series_id: null,
      code: 'F1',
      stock_length_mm: 6000,
      color: 'white',
      finish: '',
      ...group,
    },
    profile_name: 'Frame',
    length_mm,
    reserved_by_bar_plan_id: null,
  };
}

/** Gives the opening as a recalculation leaves it: the same pieces under new ids. */
export function recalculate(opening: Opening): Opening {
  const cut_pieces = opening.cut_pieces.map((piece) => ({ ...piece, id: randomUUID() }));
  return { ...opening, calculation_id: randomUUID(), cut_pieces };
}
