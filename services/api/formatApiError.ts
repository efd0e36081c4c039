import type { TFunction } from 'i18next';

import { ApiError, type ApiErrorCode } from './apiError';

const FIELDS_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  email_taken: 'email',
  invalid_invite_code: 'invite_code',
  invite_expired: 'invite_code',
  invite_used: 'invite_code',
  invalid_reset_code: 'code',
  wrong_password: 'current_password',
};

/** Returns the name of the request field that caused `error`, if one did. */
export function getErrorField(error: unknown): string | undefined {
  return error instanceof ApiError ? (FIELDS_BY_CODE[error.code] ?? error.fields[0]) : undefined;
}

export function formatApiError(t: TFunction, error: unknown): string {
  const defaultValue = t('account.errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  if (error.fields[0] === 'email') return t('account.validation.email');
  // A newer server may send a code that this version has no text for.
  return t(`account.errors.${error.code}`, { defaultValue });
}
