import { createI18n } from '@/locales/i18n';

import {
  buildIntegerSchema,
  buildKerfSchema,
  buildOptionalIntegerSchema,
  buildTextSchema,
  parseDecimal,
} from './fieldSchemas';

const { t } = createI18n('en');
const widthSchema = buildIntegerSchema(t, { minimum: 200, maximum: 6000 });
const kerfSchema = buildKerfSchema(t, { minimum: 0, maximum: 10 });

function getMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test.each(['1200', ' 1200 ', '1 200', '1\u202f200', '1200 mm', '1200MM'])(
  'field case 10: reads a width of "%s" as 1200',
  (text) => {
    expect(widthSchema.parse(text)).toBe(1200);
  },
);

test.each(['1.200', '120,5', '12 00', '120 cm', '1e3'])(
  'field case 10: asks for whole millimetres for a width of "%s"',
  (text) => {
    expect(getMessage(widthSchema, text)).toBe('Enter whole millimetres, from 200 to 6000');
  },
);

test.each(['', '199', '6001'])('gives the range for a width of "%s"', (text) => {
  expect(getMessage(widthSchema, text)).toBe('Enter 200 to 6000 mm');
});

test('reads a typographic minus sign', () => {
  expect(buildIntegerSchema(t, { minimum: -200, maximum: 200 }).parse('−20')).toBe(-20);
});

test('reads a blank optional field as null', () => {
  expect(buildOptionalIntegerSchema(t, { minimum: 200, maximum: 9000 }).parse(' ')).toBeNull();
});

test('field case 10: reads a decimal comma', () => {
  expect(parseDecimal('3,5')).toBe(3.5);
});

test.each(['3.5', '3,5', '3,2'])('rounds a kerf of %s up to 4', (text) => {
  expect(kerfSchema.parse(text)).toBe(4);
});

test.each(['11', '10,5', '-1'])('gives the range for a kerf of %s', (text) => {
  expect(getMessage(kerfSchema, text)).toBe('Enter 0 to 10 mm');
});

test('rejects required text that holds only spaces', () => {
  expect(getMessage(buildTextSchema(t, { minLength: 1, maxLength: 5 }), '  ')).toBe('Fill this in');
});

test('names the limit for text that is too long', () => {
  expect(getMessage(buildTextSchema(t, { maxLength: 5 }), 'abcdef')).toBe(
    'Use at most 5 characters',
  );
});
