import type { AxiosInstance } from 'axios';

import type { RecordOf, Schemas, SyncRecord } from '@/types/records';

export type PushResult = Schemas['PushResult'];
export type PullPage = Schemas['PullResponse'];

type OfficialCatalog = { records: RecordOf<'series'>[]; etag: string | null };

export async function pushRecords(
  http: AxiosInstance,
  records: readonly SyncRecord[],
  timeoutMs: number,
): Promise<PushResult[]> {
  const response = await http.post<Schemas['PushResponse']>(
    '/sync/push',
    { records },
    { timeout: timeoutMs },
  );
  return response.data.results;
}

export async function pullPage(http: AxiosInstance, since: string | null): Promise<PullPage> {
  const response = await http.get<PullPage>('/sync/pull', { params: { since } });
  return response.data;
}

/** Resolves to null if the catalog still has `etag`. */
export async function fetchOfficialCatalog(
  http: AxiosInstance,
  etag: string | null,
): Promise<OfficialCatalog | null> {
  const response = await http.get<Schemas['CatalogResponse']>('/catalog/series', {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304) return null;
  return { records: response.data.records, etag: response.headers.etag ?? null };
}
