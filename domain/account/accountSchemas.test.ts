import { createI18n } from '@/locales/i18n';

import { buildEmailSchema, buildSignInSchema, buildSignUpSchema } from './accountSchemas';

const { t } = createI18n('en');
const signUpValues = {
  company_name: ' Northside Windows ',
  invite_code: 'ABCD2345',
  display_name: 'Ana',
  email: 'ana@example.com',
  password: 'long enough',
};

function getMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

test('field case 16: an e-mail address loses its spaces and capitals', () => {
  expect(buildEmailSchema(t).parse(' Office@Example.com ')).toBe('office@example.com');
});

test.each(['', 'ana', 'ana@example', 'ana @example.com'])('rejects the address "%s"', (email) => {
  expect(getMessage(buildEmailSchema(t), email)).toBe(
    'Enter an e-mail address, such as name@example.com',
  );
});

test('keeps the spaces around a password', () => {
  const { password } = buildSignInSchema(t).parse({ email: 'a@b.co', password: ' secret ' });
  expect(password).toBe(' secret ');
});

test.each(['abcd 2345', ' ABCD-2345\n'])('field case 16: reads the invite code %j', (code) => {
  const request = buildSignUpSchema(t, 'invite').parse({ ...signUpValues, invite_code: code });
  expect(request).toMatchObject({ invite_code: 'ABCD2345', company_name: null });
});

test('states the length of an incomplete invite code', () => {
  expect(getMessage(buildSignUpSchema(t, 'invite'), { ...signUpValues, invite_code: 'ABC' })).toBe(
    'A code has 8 letters and digits',
  );
});

test('sends no invite code when creating a company', () => {
  expect(buildSignUpSchema(t, 'company').parse(signUpValues)).toMatchObject({
    company_name: 'Northside Windows',
    invite_code: null,
  });
});

test('rejects a new password of 7 characters', () => {
  expect(
    getMessage(buildSignUpSchema(t, 'company'), { ...signUpValues, password: '1234567' }),
  ).toBe('Use at least 8 characters');
});
