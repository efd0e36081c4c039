import { buildOpening, buildSection } from '@/test/factories';
import { getOfficialSeries } from '@/test/officialSeries';
import { buildFormDependencies } from '@/test/openingForm';

import { createCopyValues, createNewValues } from './initialValues';

const generic = getOfficialSeries('Generic aluminium composite');
const measured = buildOpening({
  series_id: generic.id,
  room: 'Kitchen',
  qty: 2,
  diag1_mm: 1840,
  diag2_mm: 1850,
  tolerance_mm: 5,
  gap_left_mm: 10,
  glazing: '4/16/4',
  notes: 'Sill is loose',
  hinge: 'right',
  sections: [
    buildSection({
      kind: 'hinged',
      hinge_type: 'tilt_turn',
      swing_direction: 'inward',
      top_light_height_mm: 400,
    }),
  ],
});
const dependencies = buildFormDependencies({ openings: [measured] });

test("the first opening is window W1, seen from the company's default side", () => {
  expect(createNewValues(buildFormDependencies({ defaultViewSide: 'external' }))).toMatchObject({
    type: 'window',
    ref: 'W1',
    view_side: 'external',
    width_mm: '',
  });
});

test('there is no first opening without a series', () => {
  expect(createNewValues(buildFormDependencies({ series: [] }))).toBeNull();
});

test('the next opening keeps the series, variant, gaps, glazing and style', () => {
  expect(createNewValues(dependencies)).toMatchObject({
    ref: 'W2',
    series_id: generic.id,
    variant_id: measured.variant_id,
    gap_left_mm: '10',
    glazing: '4/16/4',
    sections: [{ hinge_type: 'tilt_turn', hinge: 'right' }],
  });
});

test('the next opening keeps no measurement, room, quantity or note', () => {
  expect(createNewValues(dependencies)).toMatchObject({
    width_mm: '',
    height_mm: '',
    diag1_mm: '',
    tolerance_mm: '',
    room: '',
    qty: '1',
    notes: '',
    sections: [{ width_mm: '', top_light_height_mm: '' }],
  });
});

test('a duplicate keeps the measurements under the next reference', () => {
  expect(createCopyValues(measured, dependencies)).toMatchObject({
    ref: 'W2',
    width_mm: '1200',
    room: 'Kitchen',
    sections: [{ top_light_height_mm: '400' }],
  });
});

test('a duplicate has its own section ids', () => {
  expect(createCopyValues(measured, dependencies).sections[0].id).not.toBe(measured.sections[0].id);
});

test('a duplicate replaces a series that was deleted', () => {
  const source = buildOpening({ series_id: 'deleted-series' });
  expect(createCopyValues(source, dependencies).series_id).toBe(generic.id);
});
