import { randomUUID } from 'node:crypto';

import { buildOpening, buildProfile, buildSeries } from '@/test/factories';

import { calculateOpening, recalculateOpening } from './calculateOpening';
import { hasCalculationInputChanged } from './hasCalculationInputChanged';

const series = buildSeries({ name: 'Workshop 60', version: 3 });
const opening = calculateOpening(buildOpening(), series, randomUUID);

it('records the series that it calculated with', () => {
  expect(opening).toMatchObject({
    series_id: series.id,
    series_name: 'Workshop 60',
    series_version: 3,
  });
});

it('gives every calculation new ids', () => {
  const next = calculateOpening(opening, series, () => 'new-id');
  expect(next).toMatchObject({ calculation_id: 'new-id', cut_pieces: [{ id: 'new-id' }] });
});

it('keeps the measurements when the calculation fails', () => {
  const failingSeries = buildSeries({ profiles: [buildProfile({ formula: '0' })] });
  expect(calculateOpening(opening, failingSeries, randomUUID)).toMatchObject({
    width_mm: 1200,
    cut_pieces: [],
    calculation_errors: [{ code: 'invalid_length', profile_code: 'F1' }],
  });
});

it('keeps the ids when a recalculation changes no piece', () => {
  const recalculated = recalculateOpening(opening, { ...series, version: 4 }, randomUUID);
  expect(recalculated).toEqual({ ...opening, series_version: 4 });
});

describe('hasCalculationInputChanged', () => {
  const editSection = (fields) => ({ sections: [{ ...opening.sections[0], ...fields }] });

  it.each([
    { height_mm: 1401 },
    { qty: 2 },
    { gap_top_mm: 5 },
    { additional_width_readings_mm: [1198] },
    { series_id: 'other' },
    { variant_id: 'other' },
    editSection({ top_light_height_mm: 300 }),
  ])('is true for %j', (edit) => {
    expect(hasCalculationInputChanged(opening, { ...opening, ...edit })).toBe(true);
  });

  it('is false for the reference, room, notes, glazing and hand', () => {
    const edit = {
      ref: 'W9',
      room: 'Hall',
      notes: 'Tiled',
      glazing: '4/16/4',
      ...editSection({ hinge: 'left' }),
    };
    expect(hasCalculationInputChanged(opening, { ...opening, ...edit })).toBe(false);
  });
});
