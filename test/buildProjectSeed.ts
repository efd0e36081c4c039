import type { SeedRecord } from '@/dev/demo/seedingApi';
import type { Opening } from '@/types/records';

import { buildClient, buildOpening, buildProject, buildVariant } from './factories';

/** Builds a client, a project, a variant and openings of one series, as records for renderApp. */
export function buildProjectSeed(openingFields: Partial<Opening>[]) {
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  const variant = buildVariant({ project_id: project.id });
  const parentIds = {
    project_id: project.id,
    variant_id: variant.id,
    series_id: buildOpening().series_id,
  };
  const openings = openingFields.map((fields) => buildOpening({ ...parentIds, ...fields }));
  const records: SeedRecord[] = [
    ['client', client],
    ['project', project],
    ['variant', variant],
    ...openings.map((opening): SeedRecord => ['opening', opening]),
  ];
  return { projectId: project.id, openings, records };
}
