import { createI18n } from '@/locales/i18n';

import { buildVariantFormSchema, toVariantFormValues } from './variantForm';

const { t } = createI18n('en');

function parseVariant(values) {
  const schema = buildVariantFormSchema(t, ['Standard']);
  return schema.safeParse({ name: '', color: 'White', finish: '', ...values });
}

test.each([
  [' ANTHRACITE ', 'anthracite'],
  ['Blanco', 'white'],
  ['marron', 'brown'],
  ['rovere', 'oak'],
  ['ral5010', 'RAL 5010'],
  ['Ral  5010', 'RAL 5010'],
  ['Irish  oak', 'Irish oak'],
  ['constructor', 'constructor'],
])('stores the colour "%s" as "%s"', (color, expected) => {
  expect(parseVariant({ color }).data.color).toBe(expected);
});

test('requires a colour', () => {
  expect(parseVariant({ color: ' ' }).error.issues).toMatchObject([
    { path: ['color'], message: 'Fill this in' },
  ]);
});

test('names an unnamed variant after its colour and finish', () => {
  expect(parseVariant({ color: 'black', finish: 'matt' }).data.name).toBe('Black, matt');
});

test('renames a variant that was named after its previous colour', () => {
  const values = toVariantFormValues(t, { name: 'Oak', color: 'oak', finish: '' });
  expect(parseVariant({ ...values, color: 'Black' }).data.name).toBe('Black');
});

test("rejects another variant's name in any case", () => {
  expect(parseVariant({ name: 'standard' }).error.issues).toMatchObject([
    { path: ['name'], message: 'Another variant has this name' },
  ]);
});
