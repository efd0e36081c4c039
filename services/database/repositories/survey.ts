import { hashOpenings } from '@/domain/survey/hashOpenings';
import type { Survey } from '@/domain/survey/survey';
import type { RecordReader } from '@/services/database/recordReader';

import { listOpeningsWithVariants } from './projectOpenings';

export async function getSurvey(reader: RecordReader, projectId: string): Promise<Survey | null> {
  const project = await reader.get('project', projectId);
  if (!project) return null;
  const openings = await listOpeningsWithVariants(reader, projectId);
  const signatures = await reader.listChildren('survey_signature', projectId);
  const [signature = null] = signatures.sort(
    (first, second) => Date.parse(second.signed_at) - Date.parse(first.signed_at),
  );
  const isSignatureOutdated = !!signature && signature.openings_hash !== hashOpenings(openings);
  return { project, openings, signature, isSignatureOutdated };
}
