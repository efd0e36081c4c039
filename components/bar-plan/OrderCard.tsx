import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { formatMaterial } from '@/domain/bar-plan/describePlan';
import type { OrderLine } from '@/domain/bar-plan/planSummary';

export function OrderCard({ lines }: { lines: readonly OrderLine[] }) {
  const { t } = useTranslation();
  const summary = lines
    .map(({ view, barCount }) => `${view.plan.group.code}\u00a0×\u00a0${barCount}`)
    .join(', ');
  return (
    <CollapsibleCard title={t('barPlan.order.title')} summary={summary}>
      {lines.map(({ key, view: { plan, supplierName }, barCount }) => (
        <Row key={key} accessible>
          <ColorSwatch color={plan.group.color} />
          <View style={layoutStyles.fill}>
            <AppText variant="label">{formatMaterial(t, plan.group)}</AppText>
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
              {supplierName}
            </AppText>
          </View>
          <AppText variant="subheading">
            {t('barPlan.order.quantity', { barCount, length: plan.stock_length_mm })}
          </AppText>
        </Row>
      ))}
    </CollapsibleCard>
  );
}
