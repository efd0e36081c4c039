import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MainScreenProps } from '@/app/navigation/routes';
import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { OpeningScreenFrame } from '@/components/drawing/OpeningScreenFrame';
import { OpeningSpecification } from '@/components/drawing/OpeningSpecification';
import { ZoomableDrawing } from '@/components/drawing/ZoomableDrawing';
import { AppText } from '@/components/ui/AppText';
import { Footer } from '@/components/ui/Footer';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { buildDrawingPdf } from '@/documents/openingDocuments';

export function DrawingViewerScreen({ navigation, route }: MainScreenProps<'DrawingViewer'>) {
  const { t } = useTranslation();

  return (
    <OpeningScreenFrame
      openingId={route.params.openingId}
      screenName={t('drawing.viewer.title')}
      onBack={navigation.goBack}
    >
      {(item) => (
        <>
          <ZoomableDrawing opening={item.opening} />
          <Footer>
            <OpeningSpecification item={item} maxHandLines={3} />
            <Row isWrapping>
              <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
                {t('drawing.viewer.zoomHint')}
              </AppText>
              <DocumentButtons
                projectId={item.opening.project_id}
                buildPdf={(context) => buildDrawingPdf(context, item)}
              />
            </Row>
          </Footer>
        </>
      )}
    </OpeningScreenFrame>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, flexBasis: 110 },
});
