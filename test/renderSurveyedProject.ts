import type { MainRoutes } from '@/app/navigation/routes';
import { buildProjectRecords, type OpeningSeed } from '@/dev/demo/buildProjectRecords';
import type { Role } from '@/types/records';

import { buildClient } from './factories';
import { getOfficialSeries } from './officialSeries';
import { renderApp } from './renderApp';

/** Renders a screen of a project of 1200 x 1400 windows. The editor opens the first of them. */
export async function renderSurveyedProject(
  routeName: keyof MainRoutes,
  seeds: Partial<OpeningSeed>[] = [{}],
  role: Role = 'admin',
) {
  const client = buildClient();
  const defaults = { series: 'Generic PVC casement', width_mm: 1200, height_mm: 1400 };
  const { project, openings, records } = buildProjectRecords(
    client,
    { name: 'Ground floor', openings: seeds.map((seed) => ({ ...defaults, ...seed })) },
    getOfficialSeries,
  );
  const app = await renderApp({
    role,
    records: [['client', client], ...records],
    route: [routeName, { projectId: project.id, openingId: openings[0]?.id }],
  });
  return { ...app, project, openings };
}
