import { randomUUID } from 'node:crypto';

import WebSocket from 'ws';

import { logIn, signUp } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';
import { pullPage } from '@/services/api/syncApi';
import { buildClient, buildProject, buildSeries, buildVariant } from '@/test/factories';
import type { TestDevice } from '@/test/testDevice';
import type { Role, SyncRecord } from '@/types/records';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

const PASSWORD = 'correct horse battery';

function buildLogin(display_name: string) {
  return { email: `${randomUUID()}@example.com`, password: PASSWORD, display_name };
}

/** Signs up a new company on the real server. */
export async function signUpCompany(apiUrl: string) {
  const http = createHttpClient(apiUrl);
  const admin = await signUp(http, { ...buildLogin('Olivia Hart'), company_name: 'Northside' });
  http.defaults.headers.common.Authorization = `Bearer ${admin.access_token}`;

  return {
    admin,
    adminHttp: http,
    logInAdmin: () => logIn(http, { email: admin.member.email, password: PASSWORD }),
    async addMember(role: Role) {
      const { data: invite } = await http.post('/invites', { role });
      return signUp(http, { ...buildLogin('Sam Reed'), invite_code: invite.code });
    },
    async listServerRecords(): Promise<SyncRecord[]> {
      let page = await pullPage(http, null);
      const records = [...page.records];
      while (page.has_more) {
        page = await pullPage(http, page.cursor);
        records.push(...page.records);
      }
      return records;
    },
  };
}

/** Saves everything that an opening references, and returns those references. */
export async function saveOpeningParents(device: TestDevice) {
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  const variant = buildVariant({ project_id: project.id });
  const series = buildSeries();
  await device.store.transaction((tx) => {
    tx.save('client', client);
    tx.save('project', project);
    tx.save('variant', variant);
    tx.save('series', series);
  });
  return { project_id: project.id, variant_id: variant.id, series_id: series.id };
}
