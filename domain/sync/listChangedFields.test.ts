import { buildOpening, buildSection } from '@/test/factories';

import { listChangedFields } from './listChangedFields';

function compareOpenings(overrides) {
  const before = buildOpening();
  const after = buildOpening({ variant_id: before.variant_id, ...overrides });
  return listChangedFields({ type: 'opening', data: before }, { type: 'opening', data: after });
}

test("reports a new width once, without the only section's width or new ids", () => {
  expect(compareOpenings({ width_mm: 1250 })).toEqual({
    values: [{ field: 'width_mm', before: '1200', after: '1250' }],
    names: [],
  });
});

test('formats empty values and lists of readings', () => {
  const changes = compareOpenings({ additional_width_readings_mm: [1198, 1203], diag1_mm: 1844 });
  expect(changes.values).toEqual([
    { field: 'additional_width_readings_mm', before: '', after: '1198, 1203' },
    { field: 'diag1_mm', before: '', after: '1844' },
  ]);
});

test('names a changed layout without values', () => {
  expect(compareOpenings({ sections: [buildSection({ kind: 'sliding' })] }).names).toEqual([
    'sections',
  ]);
});
