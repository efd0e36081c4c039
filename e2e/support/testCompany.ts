import { randomUUID } from 'node:crypto';

import { buildProjectRecords, type OpeningSeed } from '@/dev/demo/buildProjectRecords';
import { pushDemoProjects } from '@/dev/demo/loadDemoCompany';
import { DEMO_COMPANY_NAME, DEMO_LOGINS, type Login } from '@/dev/demo/logins';
import {
  addMember,
  fetchOfficialSeries,
  pushRecords,
  type SeedRecord,
  signUp,
} from '@/dev/demo/seedingApi';
import { buildClient } from '@/test/factories';
import type { Role } from '@/types/records';

export function buildLogin(role: Role = 'admin'): Login {
  return { ...DEMO_LOGINS[role], email: `${role}.${randomUUID().slice(0, 6)}@example.com` };
}

/** Signs up a new company, and fills it through the API as another device would. */
export async function createTestCompany() {
  const admin = buildLogin();
  const http = await signUp(process.env.E2E_API_URL, admin, { company_name: DEMO_COMPANY_NAME });
  const getOfficialSeries = await fetchOfficialSeries(http);

  return {
    admin,
    /** An HTTP client that is signed in as the admin. */
    http,
    getOfficialSeries,
    pushRecords: (records: SeedRecord[]) => pushRecords(http, records),
    addDemoProjects: () => pushDemoProjects(http),

    async addMember(role: Role) {
      const login = buildLogin(role);
      await addMember(http, role, login);
      return login;
    },

    async addProject(
      openings: OpeningSeed[] = [],
      { name = 'Ground floor', clientName = 'Harbour Hotel' } = {},
    ) {
      const client = buildClient({ name: clientName });
      const seed = { name, site_address: '12 Quay Street', openings };
      const seededProject = buildProjectRecords(client, seed, getOfficialSeries);
      await pushRecords(http, [['client', client], ...seededProject.records]);
      return seededProject;
    },
  };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
