import { randomUUID } from 'node:crypto';

import { type AxiosInstance, isAxiosError } from 'axios';

import { buildProjectRecords } from './buildProjectRecords';
import { DEMO_CLIENTS } from './demoClients';
import { DEMO_COMPANY_NAME, DEMO_LOGINS } from './logins';
import { addMember, fetchOfficialSeries, pushRecords, signUp } from './seedingApi';

export async function pushDemoProjects(http: AxiosInstance): Promise<void> {
  const getOfficialSeries = await fetchOfficialSeries(http);
  for (const { projects, ...clientData } of DEMO_CLIENTS) {
    const client = { id: randomUUID(), ...clientData };
    const projectRecords = projects.flatMap(
      (seed) => buildProjectRecords(client, seed, getOfficialSeries).records,
    );
    await pushRecords(http, [['client', client], ...projectRecords]);
  }
}

/** Creates the demo company, unless an earlier run did. */
export async function loadDemoCompany(apiUrl: string): Promise<void> {
  try {
    const admin = await signUp(apiUrl, DEMO_LOGINS.admin, { company_name: DEMO_COMPANY_NAME });
    await pushDemoProjects(admin);
    await addMember(admin, 'surveyor', DEMO_LOGINS.surveyor);
    await addMember(admin, 'workshop', DEMO_LOGINS.workshop);
  } catch (error) {
    if (!isAxiosError(error) || error.response?.data.code !== 'email_taken') throw error;
  }
}
