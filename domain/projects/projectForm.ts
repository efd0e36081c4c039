import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildTextSchema } from '@/domain/input/fieldSchemas';
import type { Client, Project, Variant } from '@/types/records';

/** The records that the project form edits together. */
export type ProjectRecords = { client: Client; project: Project; variants: Variant[] };

export function buildProjectFormSchema(t: TFunction) {
  const { ClientData, ProjectData } = FIELD_LIMITS;
  return z.object({
    client: z.object({
      id: z.string(),
      name: buildTextSchema(t, ClientData.name),
      phone: buildTextSchema(t, { maxLength: ClientData.phone.maxLength }).transform(
        (phone) => phone || null,
      ),
      notes: buildTextSchema(t, ClientData.notes),
    }),
    name: buildTextSchema(t, ProjectData.name),
    site_address: buildTextSchema(t, ProjectData.site_address),
    variants: z.array(z.custom<Variant>()),
  });
}

type ProjectFormSchema = ReturnType<typeof buildProjectFormSchema>;
export type ProjectFormValues = z.input<ProjectFormSchema>;
export type ProjectFormOutput = z.output<ProjectFormSchema>;

export function createBlankClient(id: string): Client {
  return { id, name: '', phone: null, notes: '' };
}

export function createBlankProjectRecords(t: TFunction, createId: () => string): ProjectRecords {
  const client = createBlankClient(createId());
  const project = { id: createId(), client_id: client.id, name: '', site_address: '' };
  const name = t('projects.variant.defaultName');
  const variant = { id: createId(), project_id: project.id, name, color: 'white', finish: '' };
  return { client, project, variants: [variant] };
}

export function toClientValues(client: Client): ProjectFormValues['client'] {
  return { ...client, phone: client.phone ?? '' };
}

export function toProjectFormValues(records: ProjectRecords): ProjectFormValues {
  const { name, site_address } = records.project;
  return { client: toClientValues(records.client), name, site_address, variants: records.variants };
}

export function toProjectRecords(projectId: string, output: ProjectFormOutput): ProjectRecords {
  const { client, variants, ...fields } = output;
  return { client, variants, project: { ...fields, id: projectId, client_id: client.id } };
}
