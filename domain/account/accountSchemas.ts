import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildTextSchema } from '@/domain/input/fieldSchemas';

const { SignupRequest } = FIELD_LIMITS;
const CODE_LENGTH = 8;
// Catches typing errors only. The server applies the full rules.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const MIN_PASSWORD_LENGTH = SignupRequest.password.minLength;

type SignUpMode = 'company' | 'invite';

export function buildEmailSchema(t: TFunction) {
  return z.string().trim().toLowerCase().regex(EMAIL_PATTERN, t('account.validation.email'));
}

/** Passwords are never trimmed. */
function buildPasswordSchema(t: TFunction) {
  const maximum = SignupRequest.password.maxLength;
  return z
    .string()
    .min(1, t('common.validation.required'))
    .max(maximum, t('common.validation.tooLong', { maximum }));
}

function buildNewPasswordSchema(t: TFunction) {
  const minimum = MIN_PASSWORD_LENGTH;
  return buildPasswordSchema(t).min(minimum, t('account.validation.passwordTooShort', { minimum }));
}

/** An invite or reset code, in any case and with any spaces or hyphens. */
function buildCodeSchema(t: TFunction) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .length(CODE_LENGTH, t('account.validation.code', { length: CODE_LENGTH }));
}

export function buildSignInSchema(t: TFunction) {
  return z.object({ email: buildEmailSchema(t), password: buildPasswordSchema(t) });
}

/** The field that `mode` does not use becomes null, whatever was typed in it. */
export function buildSignUpSchema(t: TFunction, mode: SignUpMode) {
  const unusedField = z.string().transform(() => null);
  return z.object({
    company_name:
      mode === 'company' ? buildTextSchema(t, FIELD_LIMITS.CompanyData.name) : unusedField,
    invite_code: mode === 'invite' ? buildCodeSchema(t) : unusedField,
    display_name: buildTextSchema(t, SignupRequest.display_name),
    email: buildEmailSchema(t),
    password: buildNewPasswordSchema(t),
  });
}

export function buildPasswordResetSchema(t: TFunction) {
  return z.object({ code: buildCodeSchema(t), new_password: buildNewPasswordSchema(t) });
}

export function buildPasswordChangeSchema(t: TFunction) {
  return z.object({
    current_password: buildPasswordSchema(t),
    new_password: buildNewPasswordSchema(t),
  });
}
