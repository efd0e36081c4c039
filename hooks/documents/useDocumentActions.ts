import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { CsvDocument, DocumentContext, PdfDocument } from '@/documents/documentContext';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { getDocumentHeader } from '@/services/database/repositories/documentHeader';

export type BuildPdf = (context: DocumentContext) => PdfDocument | Promise<PdfDocument>;
export type BuildCsv = (context: DocumentContext) => CsvDocument;

type DocumentRequest =
  { action: 'print' | 'sharePdf'; build: BuildPdf } | { action: 'shareCsv'; build: BuildCsv };

type DocumentActions = {
  outputDocument: (request: DocumentRequest) => void;
  pendingAction: DocumentRequest['action'] | null;
};

/** Builds a project's document on request, then prints or shares it. A failure shows a toast. */
export function useDocumentActions(projectId: string): DocumentActions {
  const { t, i18n } = useTranslation();
  const { documentOutput } = useDeviceServices();
  const { member } = useSession();
  const showToast = useShowToast();

  const { mutate, isPending, variables } = useDatabaseMutation(
    async (store, request: DocumentRequest) => {
      const context: DocumentContext = {
        ...(await getDocumentHeader(store, member.company_id, projectId)),
        t,
        language: i18n.language,
        hasDecimalComma: getLocales()[0].decimalSeparator === ',',
        date: new Date(),
      };
      if (request.action === 'shareCsv') {
        const { text, fileName } = request.build(context);
        return documentOutput.shareCsv(text, fileName);
      }
      const { html, fileName, marginMm } = await request.build(context);
      return request.action === 'print'
        ? documentOutput.print(html, marginMm)
        : documentOutput.sharePdf(html, fileName, marginMm);
    },
    { onError: () => showToast({ message: t('documents.actions.failed'), isError: true }) },
  );

  return { outputDocument: mutate, pendingAction: isPending ? variables.action : null };
}
