import { createI18n } from '@/locales/i18n';
import { buildOpening, buildSection } from '@/test/factories';
import { buildCompositeValues, buildFormValues, buildSectionValues } from '@/test/openingForm';

import { buildOpeningSchema } from './formSchema';
import { toFormValues } from './formValues';

const schema = buildOpeningSchema(createI18n('en').t);
const SIDE_HUNG = { kind: 'hinged', hinge_type: 'side_hung', swing_direction: 'inward' };

function getErrors(values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

test.each([
  ['width_mm', '199', 'Enter 200 to 6000 mm'],
  ['height_mm', '6001', 'Enter 200 to 6000 mm'],
  ['height_mm', '', 'Enter 200 to 6000 mm'],
  ['width2_mm', '120', 'Enter 200 to 6000 mm'],
  ['qty', '0', 'Enter 1 to 99'],
  ['qty', '100', 'Enter 1 to 99'],
  ['tolerance_mm', '51', 'Enter 0 to 50 mm'],
  ['gap_top_mm', '-201', 'Enter -200 to 200 mm'],
  ['diag1_mm', '9001', 'Enter 200 to 9000 mm'],
  ['ref', '  ', 'Fill this in'],
  ['variant_id', '', 'Choose a variant'],
])('rejects %s "%s"', (field, text, message) => {
  expect(getErrors(buildFormValues({ [field]: text }))).toEqual({ [field]: message });
});

test.each(['1 200', '1200 mm'])('field case 10: reads a width of "%s" as 1200', (width_mm) => {
  expect(schema.parse(buildFormValues({ width_mm })).width_mm).toBe(1200);
});

test.each(['1.200', '120,5'])('field case 10: asks for whole millimetres for "%s"', (width_mm) => {
  expect(getErrors(buildFormValues({ width_mm })).width_mm).toBe(
    'Enter whole millimetres, from 200 to 6000',
  );
});

test('reads blank gaps and tolerance as 0, and blank diagonals as null', () => {
  expect(schema.parse(buildFormValues())).toMatchObject({
    gap_left_mm: 0,
    tolerance_mm: 0,
    diag1_mm: null,
  });
});

test('accepts a negative gap', () => {
  expect(schema.parse(buildFormValues({ gap_left_mm: '-50' })).gap_left_mm).toBe(-50);
});

test('collects the further readings and skips blank ones', () => {
  const values = buildFormValues({ width3_mm: '1195', height2_mm: '1402', height3_mm: '1398' });
  expect(schema.parse(values)).toMatchObject({
    additional_width_readings_mm: [1195],
    additional_height_readings_mm: [1402, 1398],
  });
});

test('rejects sections that do not add up to the width', () => {
  expect(getErrors(buildCompositeValues('3000', ['1000', '1000', '900']))).toEqual({
    sections: 'The sections add up to 2900 mm, but the width is 3000 mm',
  });
});

test('accepts sections that are 1 mm short of the width', () => {
  expect(getErrors(buildCompositeValues('1201', ['600', '600']))).toEqual({});
});

test('rejects a top light that leaves less than 100 mm below it', () => {
  const sections = [buildSectionValues({ top_light_height_mm: '1301' })];
  expect(getErrors(buildFormValues({ sections }))).toEqual({
    'sections.0.top_light_height_mm': 'Enter 100 to 1300 mm',
  });
});

test('requires a hand on a side-hung leaf, even while its width is invalid', () => {
  const sections = [buildSectionValues({ ...SIDE_HUNG, width_mm: '' })];
  expect(getErrors(buildFormValues({ sections }))['sections.0.hinge']).toBe(
    'Choose the hinge side',
  );
});

test('requires no hand on a top-hung leaf', () => {
  const sections = [buildSectionValues({ ...SIDE_HUNG, hinge_type: 'top_hung' })];
  expect(getErrors(buildFormValues({ sections }))).toEqual({});
});

test("stores a door's hand on the opening", () => {
  const sections = [buildSectionValues({ ...SIDE_HUNG, hinge: 'right' })];
  expect(schema.parse(buildFormValues({ type: 'door', sections }))).toMatchObject({
    hinge: 'right',
    sections: [{ hinge: null }],
  });
});

test("keeps the hand that a composite's section inherited from the opening", () => {
  const sections = [buildSection({ ...SIDE_HUNG, width_mm: 600 }), buildSection({ width_mm: 600 })];
  const opening = buildOpening({ type: 'composite', hinge: 'left', sections });
  expect(schema.parse(toFormValues(opening))).toMatchObject({
    hinge: 'none',
    sections: [{ hinge: 'left' }, { hinge: null }],
  });
});

test('returns every field of an unedited opening unchanged', () => {
  const opening = buildOpening({
    room: 'Baño',
    additional_width_readings_mm: [1198, 1203],
    diag1_mm: 1840,
    diag2_mm: 1848,
    tolerance_mm: 5,
    gap_bottom_mm: -30,
    glazing: '4/16/4',
    notes: 'Sill is loose',
    hinge: 'left',
    sections: [buildSection({ ...SIDE_HUNG, top_light_height_mm: 400 })],
  });
  expect({ ...opening, ...schema.parse(toFormValues(opening)) }).toEqual(opening);
});
