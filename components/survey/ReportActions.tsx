import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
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
    <Row isWrapping>
      <AppText variant="subheading" role="heading" style={styles.title}>
        {t('survey.report.title')}
      </AppText>
      <DocumentButtons projectId={survey.project.id} buildPdf={buildPdf} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 90 },
});
