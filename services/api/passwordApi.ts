import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/records';

import type { Credentials } from './apiClient';

export async function requestPasswordReset(
  http: AxiosInstance,
  request: Schemas['PasswordResetRequest'],
): Promise<void> {
  await http.post('/auth/password-reset', request);
}

export async function confirmPasswordReset(
  http: AxiosInstance,
  request: Schemas['PasswordResetConfirmation'],
): Promise<Credentials> {
  return (await http.post<Credentials>('/auth/password-reset/confirm', request)).data;
}

export async function changePassword(
  http: AxiosInstance,
  request: Schemas['PasswordChangeRequest'],
): Promise<void> {
  await http.post('/account/password', request);
}
