import { useTranslation } from 'react-i18next';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { buildSurveyReport } from '@/documents/buildSurveyReport';
import type { Survey } from '@/domain/survey/survey';
import type { BuildPdf } from '@/hooks/documents/useDocumentActions';
import { useMediaContext } from '@/hooks/media/useMediaContext';
import { loadReportMedia } from '@/services/media/loadReportMedia';

export function ReportActions({ survey }: { survey: Survey }) {
  const { t } = useTranslation();
  const mediaContext = useMediaContext();

  const buildPdf: BuildPdf = async (context) => {
    const openingIds = survey.openings.map(({ opening }) => opening.id);
    return buildSurveyReport(context, survey, await loadReportMedia(mediaContext, openingIds));
  };

  return (
    <SectionHeading
      title={t('survey.report.title')}
      trailing={<DocumentButtons projectId={survey.project.id} buildPdf={buildPdf} />}
    />
  );
}
