import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';

import { MeasurementInput, type MeasurementProps } from './MeasurementInput';

export function DiagonalFields(props: MeasurementProps) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Row isTopAligned gap={spacing.md}>
        <MeasurementInput {...props} name="diag1_mm" />
        <MeasurementInput {...props} name="diag2_mm" />
      </Row>
      <Row gap={spacing.md}>
        <MeasurementInput {...props} name="tolerance_mm" placeholder="0" />
        <AppText variant="caption" color={colors.secondaryText} style={layoutStyles.fill}>
          {t('opening.outOfSquare.toleranceHint')}
        </AppText>
      </Row>
    </>
  );
}
