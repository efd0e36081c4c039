import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/records';

import type { Credentials } from './apiClient';

export async function logIn(
  http: AxiosInstance,
  request: Schemas['LoginRequest'],
): Promise<Credentials> {
  return (await http.post<Credentials>('/auth/login', request)).data;
}

export async function signUp(
  http: AxiosInstance,
  request: Schemas['SignupRequest'],
): Promise<Credentials> {
  return (await http.post<Credentials>('/auth/signup', request)).data;
}

export async function logOut(http: AxiosInstance, refresh_token: string): Promise<void> {
  await http.post('/auth/logout', { refresh_token });
}

export async function deleteAccount(
  http: AxiosInstance,
  confirm_company_deletion: boolean,
): Promise<void> {
  await http.delete('/account', { params: { confirm_company_deletion } });
}
