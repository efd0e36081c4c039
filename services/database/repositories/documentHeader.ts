import type { DocumentContext } from '@/documents/documentContext';
import { DEFAULT_TRIANGLE_CONVENTION } from '@/domain/drawing/drawableOpening';
import type { RecordReader } from '@/services/database/recordReader';

type DocumentHeader = Pick<
  DocumentContext,
  'companyName' | 'clientName' | 'project' | 'trianglePointsTo'
>;

export async function getDocumentHeader(
  reader: RecordReader,
  companyId: string,
  projectId: string,
): Promise<DocumentHeader> {
  const project = await reader.get('project', projectId);
  if (!project) throw new Error(`Project ${projectId} is deleted or unknown.`);
  const client = await reader.get('client', project.client_id);
  const company = await reader.get('company', companyId);
  return {
    companyName: company?.name ?? '',
    clientName: client?.name ?? '',
    project,
    trianglePointsTo: company?.triangle_points_to ?? DEFAULT_TRIANGLE_CONVENTION,
  };
}
