import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import type { Finding, FlaggedOpening } from '@/domain/survey/checkSurvey';
import { formatFinding } from '@/domain/survey/formatFinding';

type Props = FlaggedOpening & { onPress: () => void };

const FINDING_APPEARANCES: Record<Finding['kind'], { icon: IconName; color: string }> = {
  calculation_error: { icon: 'calculator-outline', color: colors.error },
  implausible_diagonal: { icon: 'resize-outline', color: colors.error },
  implausible_readings: { icon: 'resize-outline', color: colors.error },
  out_of_square: { icon: 'warning-outline', color: colors.warning },
  repeated_reference: { icon: 'copy-outline', color: colors.warning },
};

export function FlaggedOpeningCard({ opening, findings, onPress }: Props) {
  const { t } = useTranslation();
  const title = formatOpeningTitle(opening);
  const messages = findings.map((finding) => formatFinding(t, finding));
  return (
    <Card onPress={onPress} accessibilityLabel={[title, ...messages].join('. ')}>
      <Row gap={spacing.md}>
        <OpeningThumbnail opening={opening} width={60} height={54} />
        <View style={layoutStyles.fill}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="measurement">
            {formatSize(opening)}{' '}
            <AppText variant="caption" color={colors.secondaryText}>
              {t('common.mm')}
            </AppText>
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
      </Row>
      {findings.map(({ kind }, index) => {
        const { icon, color } = FINDING_APPEARANCES[kind];
        return (
          <Row key={index} isTopAligned>
            <Icon name={icon} size={18} color={color} />
            <AppText variant="detail" color={color} style={layoutStyles.fill}>
              {messages[index]}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}
