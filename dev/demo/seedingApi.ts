/** Fills a server through its public API, for the demo company and the end-to-end tests. */

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import type { Entity, RecordType, Role, Schemas, Series } from '@/types/records';
import axios, { type AxiosInstance } from 'axios';

import type { Login } from './logins';

/** An entity with its record type. */
export type SeedRecord = { [Type in RecordType]: [Type, Entity<Type>] }[RecordType];

type Membership = { company_name: string } | { invite_code: string };

/** Returns an HTTP client that is signed in as the new member. */
export async function signUp(
  apiUrl: string,
  login: Login,
  membership: Membership,
): Promise<AxiosInstance> {
  const http = axios.create({ baseURL: apiUrl, proxy: false });
  const { data } = await http.post<Schemas['AuthResponse']>('/auth/signup', {
    ...login,
    ...membership,
  });
  http.defaults.headers.common.Authorization = `Bearer ${data.access_token}`;
  return http;
}

export async function addMember(
  admin: AxiosInstance,
  role: Role,
  login: Login,
): Promise<AxiosInstance> {
  const { data: invite } = await admin.post<Schemas['InviteResponse']>('/invites', { role });
  return signUp(admin.getUri(), login, { invite_code: invite.code });
}

export async function fetchOfficialSeries(http: AxiosInstance): Promise<(name: string) => Series> {
  const { data } = await http.get<Schemas['CatalogResponse']>('/catalog/series');
  return (name) => {
    const record = data.records.find((candidate) => candidate.data.name === name);
    if (!record) throw new Error(`No official series has the name "${name}"`);
    return { id: record.id, ...record.data };
  };
}

/** Parents must come before their children. */
export async function pushRecords(http: AxiosInstance, seedRecords: SeedRecord[]): Promise<void> {
  const updated_at = new Date().toISOString();
  const records = seedRecords.map(([type, { id, ...data }]) => ({ type, id, updated_at, data }));
  while (records.length > 0) {
    const batch = records.splice(0, FIELD_LIMITS.PushRequest.records.maxItems);
    const { data } = await http.post<Schemas['PushResponse']>('/sync/push', { records: batch });
    const failure = data.results.find((result) => result.status !== 'applied');
    if (failure)
      throw new Error(`A ${failure.type} record was ${failure.status}: ${failure.error?.message}`);
  }
}
