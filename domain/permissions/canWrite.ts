import type { RecordType, Role } from '@/types/records';

const EDITOR_ROLES: readonly Role[] = ['admin', 'surveyor'];
const ALL_ROLES: readonly Role[] = ['admin', 'surveyor', 'workshop'];

const WRITER_ROLES: Record<RecordType, readonly Role[]> = {
  company: ['admin'],
  member: [],
  client: EDITOR_ROLES,
  project: EDITOR_ROLES,
  variant: EDITOR_ROLES,
  series: EDITOR_ROLES,
  opening: EDITOR_ROLES,
  media: EDITOR_ROLES,
  survey_signature: EDITOR_ROLES,
  piece_check: ALL_ROLES,
  opening_stage: ALL_ROLES,
  bar_plan: ALL_ROLES,
  offcut: ALL_ROLES,
};

/** Mirrors the server's rule, so that a forbidden edit is never offered or queued. */
export function canWrite(role: Role, type: RecordType): boolean {
  return WRITER_ROLES[type].includes(role);
}
