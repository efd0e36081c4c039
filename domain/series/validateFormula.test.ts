import { createI18n } from '@/locales/i18n';

import { validateLength, validateQuantity } from './validateFormula';

const { t } = createI18n('en');
const context = { scope: 'hinged', constantNames: ['PITCH'] };

it.each(['W / (N - 1)', 'S5', 'Hi / Ti', 'H / floor(H / pitch)'])(
  'accepts %s, which works for some openings',
  (formula) => {
    expect(validateLength(t, formula, context)).toBeUndefined();
  },
);

it.each([
  ['W / 0', '“W / 0” divides by zero'],
  ['W / (H - H)', '“W / (H - H)” divides by zero'],
  ['S31', '“S31” is a section that the opening does not have'],
])('rejects %s, which works for no opening', (formula, expected) => {
  expect(validateLength(t, formula, context)).toBe(expected);
});

it('rejects Si for a mullion', () => {
  expect(validateLength(t, 'Si', { ...context, scope: 'section_boundary' })).toBe(
    '“Si” belongs to a section. Use W or H, or repeat this for each section',
  );
});

it.each(['1,5', '1000', '-1'])('rejects the quantity %s', (formula) => {
  expect(validateQuantity(t, formula, context)).toBe('Enter a whole number from 0 to 999');
});
