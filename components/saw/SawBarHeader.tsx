import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarDrawing } from '@/components/bar-plan/BarDrawing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ColorLabel } from '@/components/ui/ColorLabel';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors } from '@/constants/theme';
import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import { describeLayout, formatBarSource } from '@/domain/bar-plan/describePlan';
import type { SawStep } from '@/domain/bar-plan/sawSequence';

type Props = { step: SawStep; checkedKeys: CheckedKeys };

export function SawBarHeader({ step: { view, bar }, checkedKeys }: Props) {
  const { t } = useTranslation();
  const { group, end_trim_mm } = view.plan;
  const position = t('barPlan.saw.position', { number: bar.index + 1, total: view.bars.length });
  useAnnouncement(`${group.code}, ${position}`);
  const details = [
    formatBarSource(t, bar),
    end_trim_mm > 0 && t('barPlan.chips.endTrim', { length: end_trim_mm }),
  ];
  return (
    <Card>
      <View>
        <Row>
          <AppText variant="display" style={layoutStyles.fill}>
            {group.code}
          </AppText>
          <ColorLabel variant={group} />
        </Row>
        <AppText variant="heading" role="heading">
          {position}
        </AppText>
        <AppText variant="label" color={bar.source === 'new' ? colors.secondaryText : colors.info}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View accessible role="img" aria-label={describeLayout(t, [bar])}>
        <BarDrawing view={view} layout={[bar]} checkedKeys={checkedKeys} />
      </View>
    </Card>
  );
}
