import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { BarLayout } from '@/domain/bar-plan/barLayouts';
import { type CheckedKeys, isBarFinished, listCutPieces } from '@/domain/bar-plan/cutProgress';
import {
  describeLayout,
  formatBarSource,
  formatLayoutTitle,
  formatOffcut,
} from '@/domain/bar-plan/describePlan';
import type { BarView, PlanView } from '@/domain/bar-plan/planViews';

import { BarDrawing } from './BarDrawing';

type Props = {
  view: PlanView;
  layout: BarLayout;
  checkedKeys: CheckedKeys;
  onOpenBar: (bar: BarView) => void;
};

export function BarLayoutRow({ view, layout, checkedKeys, onOpenBar }: Props) {
  const { t } = useTranslation();
  const [bar] = layout;
  const checked = layout.flatMap((copy) => listCutPieces(copy, checkedKeys)).length;
  const progress = t('barPlan.bar.progress', { checked, total: layout.length * bar.pieces.length });

  return (
    <Touchable
      aria-label={`${describeLayout(t, layout)}. ${progress}`}
      onPress={() => onOpenBar(layout.find((copy) => !isBarFinished(copy, checkedKeys)) ?? bar)}
      style={styles.row}
    >
      <Row isWrapping>
        <AppText variant="label">{formatLayoutTitle(t, layout)}</AppText>
        {layout.length > 1 && <Badge tone="brand" label={`× ${layout.length}`} />}
        <AppText variant="caption" color={colors.secondaryText} style={styles.offcut}>
          {formatOffcut(t, bar)}
        </AppText>
      </Row>
      {bar.source !== 'new' && (
        <Row>
          <Badge tone="info" icon="layers-outline" label={formatBarSource(t, bar)} />
        </Row>
      )}
      <BarDrawing view={view} layout={layout} checkedKeys={checkedKeys} />
      {layout.length > 1 && checked > 0 && (
        <AppText variant="badge" color={colors.success}>
          {progress}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: spacing.sm },
  offcut: { marginLeft: 'auto' },
});
